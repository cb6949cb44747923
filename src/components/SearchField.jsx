import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { colors, getMaxFontScale, sizes, spacing, typography } from '../theme';
import Icon from './Icon';
import IconButton from './IconButton';
import InputFrame from './InputFrame';

/** A search input with a clear button. `label` is also its placeholder. */
const SearchField = ({ label, value, onChange }) => {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <InputFrame isFocused={isFocused} style={styles.frame}>
      <Icon color={colors.textSecondary} name="search" />
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={getMaxFontScale(typography.body.fontSize)}
        onBlur={() => setIsFocused(false)}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        style={styles.input}
        value={value}
      />
      {value !== '' && (
        <IconButton
          color={colors.textSecondary}
          icon="x"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </InputFrame>
  );
};

export default SearchField;

const styles = StyleSheet.create({
  frame: { alignItems: 'center', flexDirection: 'row', paddingLeft: 14 },
  input: {
    color: colors.text,
    flex: 1,
    fontSize: typography.body.fontSize,
    minHeight: sizes.touchTarget,
    minWidth: 0,
    paddingHorizontal: spacing.md,
  },
});
