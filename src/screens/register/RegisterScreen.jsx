import { Form } from 'react-final-form';

import RegisterWizard from './RegisterWizard';
import { useRegistration } from './useRegistration';

const RegisterScreen = ({ navigation }) => {
  // Sign in waits under the success screen, so every way out keeps the username.
  const handleRegistered = ({ username, email }) =>
    navigation.reset({
      index: 2,
      routes: [
        navigation.getState().routes[0],
        { name: 'SignIn', params: { username } },
        { name: 'Registered', params: { username, email } },
      ],
    });
  const registration = useRegistration(handleRegistered);

  return (
    <Form onSubmit={registration.submitStep}>
      {({ form, values }) => (
        <RegisterWizard
          form={form}
          hasTypedData={Boolean(values.curp || values.password)}
          registration={registration}
        />
      )}
    </Form>
  );
};

export default RegisterScreen;
