import { useState } from 'react';
import { Field, Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import TextField from '../../components/TextField';

const TypeCodeSheet = ({ onCode, onClose }) => {
  const { t } = useTranslation();
  const [error, setError] = useState();

  const validateCode = code =>
    code?.trim() ? undefined : t('scan.codeRequired');

  const handleContinue = async ({ code }) => {
    setError(undefined);
    setError(await onCode(code.trim()));
  };

  return (
    <Form onSubmit={handleContinue}>
      {({ handleSubmit, submitting }) => (
        <BottomSheet label={t('scan.typeTitle')} onClose={onClose}>
          <AppText role="heading" variant="header">
            {t('scan.typeTitle')}
          </AppText>
          <Field
            autoCapitalize="characters"
            autoComplete="off"
            autoFocus
            component={TextField}
            hint={t('scan.codeHint')}
            label={t('scan.codeLabel')}
            name="code"
            onSubmitEditing={() => handleSubmit()}
            validate={validateCode}
          />
          <ErrorNotice error={error} />
          <Button
            isLoading={submitting}
            label={t('common.continue')}
            onPress={() => handleSubmit()}
          />
        </BottomSheet>
      )}
    </Form>
  );
};

export default TypeCodeSheet;
