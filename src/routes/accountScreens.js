import HelpScreen from '../screens/help/HelpScreen';
import LegalDocumentScreen from '../screens/legal/LegalDocumentScreen';
import ChangeEmailScreen from '../screens/profile/ChangeEmailScreen';
import ChangePasswordScreen from '../screens/profile/ChangePasswordScreen';
import PersonalDataScreen from '../screens/profile/PersonalDataScreen';
import PhonesScreen from '../screens/profile/PhonesScreen';
import SecurityScreen from '../screens/profile/SecurityScreen';
import LostPhoneScreen from '../screens/recovery/LostPhoneScreen';
import RecoveryScreen from '../screens/recovery/RecoveryScreen';
import RegisteredScreen from '../screens/register/RegisteredScreen';
import RegisterScreen from '../screens/register/RegisterScreen';
import SignInScreen from '../screens/signIn/SignInScreen';
import WelcomeScreen from '../screens/welcome/WelcomeScreen';

export const SIGNED_OUT_SCREENS = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  Register: RegisterScreen,
  Registered: RegisteredScreen,
};

/** They show no holder's data, so they need no session. */
export const INFORMATION_SCREENS = {
  Help: HelpScreen,
  LegalDocument: LegalDocumentScreen,
  LostPhone: LostPhoneScreen,
  Recovery: RecoveryScreen,
};

export const PROFILE_SCREENS = {
  PersonalData: PersonalDataScreen,
  ChangeEmail: ChangeEmailScreen,
  Security: SecurityScreen,
  ChangePassword: ChangePasswordScreen,
  Phones: PhonesScreen,
};
