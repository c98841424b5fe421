import type { Screens } from '@/types/routes';
import type { AuthRoutes } from '@/types/routes/accounts';

import ForgotPasswordScreen from './ForgotPasswordScreen';
import SignInScreen from './SignInScreen';

export const authScreens: Screens<AuthRoutes> = {
  SignIn: SignInScreen,
  ForgotPassword: ForgotPasswordScreen,
};
