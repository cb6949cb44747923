import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  formatMovementAmount,
  getMovementAmountColor,
  MOVEMENT_TYPES,
} from '../utils/movements';
import AppText from './AppText';
import ListRow from './ListRow';
import MovementStatusBadge from './MovementStatusBadge';

/** Opens the movement's receipt, which the row's own data can draw offline. */
const MovementRow = ({ movement, subtitle, isAmountHidden = false }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, tone } = MOVEMENT_TYPES[movement.type];

  return (
    <ListRow
      icon={icon}
      onPress={() =>
        navigation.navigate('Movement', { movementId: movement.id, movement })
      }
      subtitle={subtitle}
      title={t('movement.rowTitle', {
        context: movement.type,
        counterparty: movement.counterparty,
      })}
      tone={tone}
      trailing={
        <View style={styles.trailing}>
          <AppText
            color={getMovementAmountColor(movement)}
            style={movement.status === 'failed' && styles.voidAmount}
            variant="strong"
          >
            {isAmountHidden
              ? t('common.hiddenAmount')
              : formatMovementAmount(movement)}
          </AppText>
          {movement.status !== 'completed' && (
            <MovementStatusBadge movement={movement} />
          )}
        </View>
      }
    />
  );
};

export default memo(MovementRow);

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: 2 },
  voidAmount: { textDecorationLine: 'line-through' },
});
