import HelpScreen from '../screens/help/HelpScreen';
import LegalDocumentScreen from '../screens/legal/LegalDocumentScreen';
import PersonalDataScreen from '../screens/profile/PersonalDataScreen';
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
};

export const PROFILE_SCREENS = { PersonalData: PersonalDataScreen };
