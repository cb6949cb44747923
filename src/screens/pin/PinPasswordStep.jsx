import { useNavigation } from '@react-navigation/native';
import { Field, Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import PasswordField from '../../components/PasswordField';
import Screen from '../../components/Screen';
import TextButton from '../../components/TextButton';

const PinPasswordStep = ({ header, error, onSubmit }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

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
          <Field
            autoFocus
            component={PasswordField}
            label={t('common.password')}
            name="password"
            onSubmitEditing={() => handleSubmit()}
            validate={password =>
              password ? undefined : t('common.passwordRequired')
            }
          />
          <ErrorNotice error={error} />
          <TextButton
            label={t('pin.forgotPassword')}
            onPress={() => navigation.navigate('Help')}
          />
        </Screen>
      )}
    </Form>
  );
};

export default PinPasswordStep;
