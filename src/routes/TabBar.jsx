import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { colors, shadows, spacing } from '../theme';
import ScanTabButton from './ScanTabButton';

const SCAN_BUTTON_INDEX = 2;

const TABS = {
  Home: { icon: 'home', labelKey: 'tabs.home' },
  Movements: { icon: 'list', labelKey: 'tabs.movements' },
  Card: { icon: 'credit-card', labelKey: 'card.tab' },
  Profile: { icon: 'user', labelKey: 'tabs.profile' },
};

const TabBar = ({ state, navigation, insets }) => {
  const { t } = useTranslation();

  const renderTab = (route, index) => {
    const { icon, labelKey } = TABS[route.name];
    const isSelected = index === state.index;
    const color = isSelected ? 'primary' : 'textSecondary';

    return (
      <Touchable
        aria-selected={isSelected}
        key={route.key}
        onPress={() => navigation.navigate(route.name)}
        role="tab"
        style={styles.tab}
      >
        <Icon color={colors[color]} name={icon} size={22} />
        {/* As in the system's tab bars, labels keep their size so that all fit. */}
        <AppText
          allowFontScaling={false}
          color={color}
          style={!isSelected && styles.inactiveLabel}
          variant="badge"
        >
          {t(labelKey)}
        </AppText>
      </Touchable>
    );
  };

  const tabs = state.routes.map(renderTab);

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.sm) },
      ]}
    >
      {tabs.slice(0, SCAN_BUTTON_INDEX)}
      <ScanTabButton onPress={() => navigation.navigate('Scan')} />
      {tabs.slice(SCAN_BUTTON_INDEX)}
    </View>
  );
};

export default TabBar;

const styles = StyleSheet.create({
  bar: {
    ...shadows.tabBar,
    backgroundColor: colors.card,
    flexDirection: 'row',
    paddingTop: 6,
  },
  tab: {
    alignItems: 'center',
    flex: 1,
    gap: spacing.xs,
    justifyContent: 'center',
  },
  inactiveLabel: { fontWeight: '500' },
});
