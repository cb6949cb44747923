import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../components/Icon';
import { colors, shadows, spacing } from '../theme';
import ScanTabButton from './ScanTabButton';
import TabButton from './TabButton';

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

    return (
      <TabButton
        isSelected={isSelected}
        key={route.key}
        label={t(labelKey)}
        onPress={() => navigation.navigate(route.name)}
      >
        <Icon
          color={isSelected ? colors.primary : colors.textSecondary}
          name={icon}
          size={22}
        />
      </TabButton>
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
});
