import { useNavigation } from '@react-navigation/native';
import { Field, Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOpenCaseMutation } from '../../api/casesApi';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import HelpNotice from '../../components/HelpNotice';
import OfflineNotice from '../../components/OfflineNotice';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import TextField from '../../components/TextField';
import { useValidator } from '../../hooks/useValidator';
import { spacing } from '../../theme';
import { MOVEMENT_TYPES } from '../../utils/movements';
import {
  FRAUD_REASONS,
  getNoteErrorKey,
  getReasonErrorKey,
  listReasons,
  MAX_NOTE_LENGTH,
} from './caseRules';
import DiscardNoteSheet from './DiscardNoteSheet';
import MovementCard from './MovementCard';
import ReasonField from './ReasonField';

const ReportForm = ({ header, movement }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openCase, { error }] = useOpenCaseMutation();
  const validateReason = useValidator(getReasonErrorKey);
  const validateNote = useValidator(getNoteErrorKey);
  const { category } = MOVEMENT_TYPES[movement.type];

  const handleSubmit = async values => {
    const { data } = await openCase({ ...values, movementId: movement.id });
    if (data) {
      navigation.replace('Case', { caseId: data.id, newCase: data });
    }
  };

  return (
    <Form onSubmit={handleSubmit}>
      {({ form, submitting, values }) => (
        <Screen
          footer={
            <Button
              isLoading={submitting}
              label={t('cases.form.submit')}
              onPress={() => form.submit()}
            />
          }
          header={header}
        >
          <OfflineNotice message={t('cases.form.offline')} />
          <ErrorNotice error={error} title={t('cases.form.failed')} />
          <MovementCard movement={movement} />
          <SectionTitle title={t('cases.form.reason')} />
          <Field
            component={ReasonField}
            name="reason"
            reasons={listReasons(movement.direction, category)}
            validate={validateReason}
          />
          {FRAUD_REASONS.includes(values.reason) && (
            <HelpNotice message={t('cases.form.fraudAdvice')} />
          )}
          <Field
            autoCapitalize="sentences"
            autoCorrect
            component={TextField}
            hint={t('cases.form.noteHint', { maxLength: MAX_NOTE_LENGTH })}
            inputStyle={styles.note}
            label={t('cases.form.note')}
            maxLength={MAX_NOTE_LENGTH}
            multiline
            name="note"
            validate={validateNote}
          />
          <DiscardNoteSheet hasNote={Boolean(values.note) && !submitting} />
        </Screen>
      )}
    </Form>
  );
};

export default ReportForm;

const styles = StyleSheet.create({
  note: {
    minHeight: 96,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
