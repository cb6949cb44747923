import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import Touchable from '../../components/Touchable';
import { spacing } from '../../theme';

// Window width divided by the text scale, below which a label outgrows a third of a row.
const MIN_THREE_COLUMN_WIDTH = 240;

const QUICK_ACTIONS = [
  {
    labelKey: 'home.actions.withdraw',
    icon: 'dollar-sign',
    tone: 'teal',
    route: 'Withdraw',
  },
  {
    labelKey: 'home.actions.pay',
    icon: 'shopping-bag',
    tone: 'navy',
    route: 'Pay',
  },
  {
    labelKey: 'home.actions.services',
    icon: 'zap',
    tone: 'pending',
    route: 'Billers',
  },
  {
    labelKey: 'home.actions.send',
    icon: 'send',
    tone: 'success',
    route: 'Radar',
  },
  {
    labelKey: 'giftCards.action',
    icon: 'gift',
    tone: 'violet',
    route: 'GiftCards',
  },
  { labelKey: 'card.tab', icon: 'credit-card', tone: 'navy', route: 'Card' },
];

const QuickActions = ({ isDisabled }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale, width } = useWindowDimensions();
  const hasTwoColumns = width / fontScale < MIN_THREE_COLUMN_WIDTH;

  return (
    <Card style={styles.grid}>
      {QUICK_ACTIONS.map(({ labelKey, icon, tone, route }) => (
        <Touchable
          disabled={isDisabled}
          key={route}
          onPress={() => navigation.navigate(route)}
          style={[
            styles.action,
            hasTwoColumns && styles.wideAction,
            isDisabled && styles.disabled,
          ]}
        >
          <IconTile icon={icon} size={48} tone={tone} />
          <AppText align="center" variant="label">
            {t(labelKey)}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
};

export default QuickActions;

const styles = StyleSheet.create({
  grid: {
    columnGap: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.sm,
  },
  action: { alignItems: 'center', flexGrow: 1, gap: 6, minWidth: '33%' },
  wideAction: { minWidth: '49%' },
  disabled: { opacity: 0.45 },
});
