import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../components/AppText';

import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import Notice from '../../components/Notice';
import ScaleIn from '../../components/ScaleIn';
import Screen from '../../components/Screen';
import UsernameCard from '../../components/UsernameCard';
import { spacing } from '../../theme';

/** Route params: `username`, and `email` or null. Sign in is the screen below. */
const RegisteredScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { username, email } = route.params;

  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <Button
          label={t('signIn.open')}
          onPress={() => navigation.goBack()}
          variant="auth"
        />
      }
      header={<View style={{ height: top }} />}
    >
      <View style={styles.heading} tabIndex={0}>
        <ScaleIn>
          <IconTile icon="check" isRound size={72} tone="success" />
        </ScaleIn>
        <AppText align="center" role="heading" variant="title">
          {t('register.success.title')}
        </AppText>
      </View>
      <UsernameCard username={username} />
      {email && (
        <Notice
          icon="mail"
          message={email}
          title={t('register.success.emailed')}
          tone="success"
        />
      )}
      <Notice
        icon="edit-3"
        message={t('register.success.reminderMessage')}
        title={t('register.success.reminderTitle')}
        tone={email ? 'navy' : 'pending'}
      />
    </Screen>
  );
};

export default RegisteredScreen;

const styles = StyleSheet.create({
  content: { justifyContent: 'center', padding: spacing.xl },
  heading: { alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
});
