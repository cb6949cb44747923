import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Touchable from './Touchable';

const DIGIT_ROWS = ['123', '456', '789'];

/** `cornerAction` is an optional control for the bottom left cell. */
const Keypad = ({ onDigit, onBackspace, cornerAction, isDisabled }) => {
  const { t } = useTranslation();

  const renderDigit = digit => (
    <Touchable
      disabled={isDisabled}
      key={digit}
      onPress={() => onDigit(digit)}
      style={[styles.cell, styles.digit]}
    >
      <AppText align="center" variant="title">
        {digit}
      </AppText>
    </Touchable>
  );

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.cell}>{cornerAction}</View>
        {renderDigit('0')}
        <IconButton
          disabled={isDisabled}
          icon="delete"
          label={t('pin.backspace')}
          onPress={onBackspace}
          style={styles.cell}
        />
      </View>
    </View>
  );
};

export default Keypad;

const styles = StyleSheet.create({
  keypad: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1, justifyContent: 'center', minHeight: 56 },
  digit: { backgroundColor: colors.page, borderRadius: radii.button },
});
