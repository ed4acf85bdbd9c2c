import type { RouteDefinitions } from '@/app/navigation/route-definition';

import { ConfirmEmailScreen } from './confirm-email-screen';
import { ForgotPasswordScreen } from './forgot-password-screen';
import { ResetPasswordScreen } from './reset-password-screen';
import { SignInScreen } from './sign-in-screen';
import { SignUpScreen } from './sign-up-screen';
import { WelcomeScreen } from './welcome-screen';

export type AuthParamList = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  ConfirmEmail: { email: string };
  ForgotPassword: { email?: string } | undefined;
  ResetPassword: { email: string };
};

export const authRoutes: RouteDefinitions<AuthParamList> = {
  Welcome: { component: WelcomeScreen, path: 'welcome', presentation: 'cover' },
  SignUp: { component: SignUpScreen, path: 'sign-up', presentation: 'cover' },
  SignIn: { component: SignInScreen, path: 'sign-in', presentation: 'cover' },
  ConfirmEmail: { component: ConfirmEmailScreen, presentation: 'cover' },
  ForgotPassword: { component: ForgotPasswordScreen, path: 'forgot-password', presentation: 'cover' },
  ResetPassword: { component: ResetPasswordScreen, presentation: 'cover' },
};
