import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CurrentPasswordField from '../../components/CurrentPasswordField';
import ErrorNotice from '../../components/ErrorNotice';
import ForgotPasswordButton from '../../components/ForgotPasswordButton';
import Screen from '../../components/Screen';

const PinPasswordStep = ({ header, error, onSubmit }) => {
  const { t } = useTranslation();

  return (
    <Form onSubmit={onSubmit}>
      {({ handleSubmit, submitting }) => (
        <Screen
          footer={
            <Button
              isLoading={submitting}
              label={t('pin.save')}
              onPress={() => handleSubmit()}
            />
          }
          header={header}
        >
          <AppText role="heading" variant="title">
            {t('pin.passwordTitle')}
          </AppText>
          <AppText color="textSecondary">{t('pin.passwordMessage')}</AppText>
          <CurrentPasswordField
            autoFocus
            name="password"
            onSubmitEditing={() => handleSubmit()}
          />
          <ErrorNotice error={error} />
          <ForgotPasswordButton />
        </Screen>
      )}
    </Form>
  );
};

export default PinPasswordStep;
