import { Children } from 'react';
import { useForm, useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useScrollToError } from '../hooks/useScrollToError';
import { selectIsOffline } from '../store/connectionSlice';
import { spacing } from '../theme';
import AppText from './AppText';
import AuthHeader from './AuthHeader';
import Button from './Button';
import ErrorNotice from './ErrorNotice';
import OfflineNotice from './OfflineNotice';
import Screen from './Screen';

/**
 * The frame of a signed-out form, inside a react-final-form Form. `error` is an
 * ApiError that belongs to no field, and `progress` goes to AuthHeader.
 */
const AuthFormScreen = ({
  progress,
  illustration,
  title,
  message,
  error,
  submitLabel,
  submitVariant = 'auth',
  children,
}) => {
  const { t } = useTranslation();
  const form = useForm();
  const { submitting } = useFormState({ subscription: { submitting: true } });
  const isOffline = useSelector(selectIsOffline);
  const { scrollRef, contentRef, bodyRef, createFieldRef, scrollToError } =
    useScrollToError();
  const repeatsOfflineNotice = isOffline && error?.code === 'api_unreachable';
  // A step replaces another without a screen change for the reader to report.
  useAnnouncement(progress && `${t('wizard.progress', progress)}. ${title}`);

  const handleSubmit = async () => {
    await form.submit();
    scrollToError();
  };

  return (
    <Screen
      footer={
        <Button
          isLoading={submitting}
          label={submitLabel ?? t('common.continue')}
          onPress={handleSubmit}
          variant={submitVariant}
        />
      }
      header={<AuthHeader progress={progress} />}
      isScrollable={false}
    >
      <ScrollView keyboardShouldPersistTaps="handled" ref={scrollRef}>
        <View ref={contentRef} style={styles.content}>
          <View style={styles.heading}>
            {illustration}
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText color="textSecondary">{message}</AppText>
          </View>
          <View ref={bodyRef} style={styles.body}>
            <OfflineNotice message={t('wizard.offline')} />
            {!repeatsOfflineNotice && <ErrorNotice error={error} />}
            {Children.toArray(children).map(child => (
              <View
                key={child.key}
                ref={createFieldRef(child.props.name ?? child.key)}
                style={styles.body}
              >
                {child}
              </View>
            ))}
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
};

export default AuthFormScreen;

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.xl },
  heading: { gap: spacing.sm },
  body: { gap: spacing.lg },
});
