import { Field, useField, useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import MaskInput from 'react-native-mask-input';

import { useValidator } from '../hooks/useValidator';
import { spacing } from '../theme';
import {
  CURP_LENGTH,
  CURP_MASK,
  getCurpErrorKey,
  normalizeCurp,
} from '../utils/curp';
import AppText from './AppText';
import AuthFormScreen from './AuthFormScreen';
import CurpScanButton from './CurpScanButton';
import ScamNotice from './ScamNotice';
import TextField from './TextField';

// Below this width, the icon and the counter would hide part of the CURP.
const MIN_DECORATED_WIDTH = 385;
// Above this text scale, a whole CURP needs a second line.
const MAX_SINGLE_LINE_FONT_SCALE = 1.15;
const TWO_LINE_HEIGHT = 42;

/** The `curp` field of the enclosing Form. Other props go to AuthFormScreen. */
const CurpStep = ({ children, ...screenProps }) => {
  const { t } = useTranslation();
  const form = useForm();
  const { width, fontScale } = useWindowDimensions();
  const isMultiline = fontScale > MAX_SINGLE_LINE_FONT_SCALE;
  const { input } = useField('curp', { subscription: { value: true } });
  const validateCurp = useValidator(getCurpErrorKey);
  const counts = { characterCount: input.value.length, length: CURP_LENGTH };

  const counterProps =
    width / fontScale < MIN_DECORATED_WIDTH
      ? { hint: t('curp.progress', counts) }
      : {
          icon: 'user',
          trailing: (
            <AppText
              color="textSecondary"
              style={styles.counter}
              variant="caption"
            >
              {t('curp.counter', counts)}
            </AppText>
          ),
        };

  return (
    <AuthFormScreen
      message={t('curp.message')}
      title={t('curp.title')}
      {...screenProps}
    >
      <Field
        InputComponent={MaskInput}
        autoCapitalize="characters"
        autoComplete="off"
        component={TextField}
        inputStyle={[
          styles.input,
          isMultiline && { minHeight: TWO_LINE_HEIGHT * fontScale },
        ]}
        label={t('curp.label')}
        mask={CURP_MASK}
        multiline={isMultiline}
        name="curp"
        onSubmitEditing={form.submit}
        parse={normalizeCurp}
        placeholder=""
        submitBehavior="blurAndSubmit"
        validate={validateCurp}
        {...counterProps}
      />
      {children}
      <CurpScanButton onCurp={input.onChange} />
      <ScamNotice />
    </AuthFormScreen>
  );
};

export default CurpStep;

const styles = StyleSheet.create({
  input: { fontWeight: '700', letterSpacing: 0.6 },
  counter: { marginLeft: -spacing.md, paddingRight: spacing.md },
});
