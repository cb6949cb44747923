import { useRef, useState } from 'react';
import { Field, Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import AuthFormScreen from '../../components/AuthFormScreen';
import CountdownPill from '../../components/CountdownPill';
import Logo from '../../components/Logo';
import Notice from '../../components/Notice';
import PasswordField from '../../components/PasswordField';
import TextButton from '../../components/TextButton';
import TextField from '../../components/TextField';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsExpired } from '../../hooks/useServerClock';
import { useValidator } from '../../hooks/useValidator';
import { signIn } from '../../store/sessionActions';
import { selectRecoveredUsername } from '../../store/sessionSlice';
import { spacing } from '../../theme';

const normalizeUsername = (text = '') => text.trim().toLowerCase();

const getUsernameErrorKey = text =>
  normalizeUsername(text) ? undefined : 'signIn.usernameRequired';

const getMissingPasswordErrorKey = password =>
  password ? undefined : 'common.passwordRequired';

/** Route params: `username` fills the field, and `endReason` adds a notice. */
const SignInScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const passwordRef = useRef(null);
  const [error, setError] = useState();
  const validateUsername = useValidator(getUsernameErrorKey);
  const validatePassword = useValidator(getMissingPasswordErrorKey);

  const recoveredUsername = useSelector(selectRecoveredUsername);
  const { username: initialUsername = recoveredUsername, endReason } =
    route.params ?? {};
  const endMessage = endReason && t(`signIn.endReasons.${endReason}`);
  useAnnouncement(endMessage);

  const lockedUntil = error?.details?.lockedUntil;
  const isLockoutOver = useIsExpired(lockedUntil);

  const handleSubmit = async ({ username, password }) => {
    setError(undefined);
    const result = await dispatch(
      signIn({ username: normalizeUsername(username), password }),
    );
    setError(result.error);
  };

  return (
    <Form initialValues={{ username: initialUsername }} onSubmit={handleSubmit}>
      {({ form }) => (
        <AuthFormScreen
          error={isLockoutOver ? undefined : error}
          illustration={<Logo size={56} />}
          message={t('signIn.message')}
          submitLabel={t('signIn.submit')}
          title={t('signIn.title')}
        >
          {lockedUntil && !isLockoutOver && (
            <View style={styles.countdown}>
              <CountdownPill deadline={lockedUntil} />
            </View>
          )}
          {endMessage && !error && (
            <Notice icon="shield" message={endMessage} tone="pending" />
          )}
          <Field name="username" validate={validateUsername}>
            {fieldProps => (
              <TextField
                {...fieldProps}
                autoComplete="username"
                enterKeyHint="next"
                icon="user"
                label={t('signIn.username')}
                onSubmitEditing={() => passwordRef.current.focus()}
                submitBehavior="submit"
              />
            )}
          </Field>
          <Field name="password" validate={validatePassword}>
            {fieldProps => (
              <PasswordField
                {...fieldProps}
                enterKeyHint="go"
                label={t('common.password')}
                onSubmitEditing={form.submit}
                ref={passwordRef}
              />
            )}
          </Field>
          <View style={styles.links}>
            <TextButton
              label={t('signIn.forgotPassword')}
              onPress={() => navigation.navigate('Recovery')}
            />
            <TextButton
              label={t('signIn.lostPhone')}
              onPress={() => navigation.navigate('LostPhone')}
            />
            <TextButton
              label={t('signIn.noAccount')}
              onPress={() => navigation.replace('Register')}
            />
          </View>
        </AuthFormScreen>
      )}
    </Form>
  );
};

export default SignInScreen;

const styles = StyleSheet.create({
  countdown: { alignItems: 'center' },
  links: { gap: spacing.xs },
});
