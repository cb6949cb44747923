import CardPurchasesScreen from '../screens/card/CardPurchasesScreen';
import GiftCardBrandScreen from '../screens/giftCards/GiftCardBrandScreen';
import GiftCardsScreen from '../screens/giftCards/GiftCardsScreen';
import GiftCodeScreen from '../screens/giftCards/GiftCodeScreen';
import MyGiftCardsScreen from '../screens/giftCards/MyGiftCardsScreen';

export const CARD_SCREENS = {
  CardPurchases: CardPurchasesScreen,
  GiftCards: GiftCardsScreen,
  GiftCardBrand: GiftCardBrandScreen,
  MyGiftCards: MyGiftCardsScreen,
  GiftCode: GiftCodeScreen,
};
