import CollectScreen from '../screens/collect/CollectScreen';
import FailedRequestScreen from '../screens/moneyRequest/FailedRequestScreen';
import PendingRequestScreen from '../screens/moneyRequest/PendingRequestScreen';
import PinOfferScreen from '../screens/pin/PinOfferScreen';
import SetPinScreen from '../screens/pin/SetPinScreen';
import UnlockScreen from '../screens/pin/UnlockScreen';
import MovementScreen from '../screens/receipt/MovementScreen';
import StoreWithdrawalScreen from '../screens/withdraw/StoreWithdrawalScreen';
import MainTabs from './MainTabs';
import {
  INFORMATION_SCREENS,
  PROFILE_SCREENS,
  SIGNED_OUT_SCREENS,
} from './accountScreens';

/** The screens that exist in each session status; the first one opens. */
export const SCREENS_BY_SESSION_STATUS = {
  signedOut: { ...SIGNED_OUT_SCREENS, ...INFORMATION_SCREENS },
  pinOffer: {
    PinOffer: PinOfferScreen,
    SetPin: SetPinScreen,
    ...INFORMATION_SCREENS,
  },
  locked: {
    Unlock: UnlockScreen,
    SetPin: SetPinScreen,
    ...INFORMATION_SCREENS,
  },
  unlocked: {
    Tabs: MainTabs,
    Collect: CollectScreen,
    StoreWithdrawal: StoreWithdrawalScreen,
    Movement: MovementScreen,
    PendingRequest: PendingRequestScreen,
    FailedRequest: FailedRequestScreen,
    SetPin: SetPinScreen,
    ...PROFILE_SCREENS,
    ...INFORMATION_SCREENS,
  },
};
