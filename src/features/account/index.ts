import type {AppFeature} from '@core/features/AppFeature';
import {CreateAccountScreen} from './screens/CreateAccountScreen';
import {ResetPasswordScreen} from './screens/ResetPasswordScreen';
import {SignInScreen} from './screens/SignInScreen';

declare module '@core/features/screens' {
  interface ScreenParams {
    SignIn: undefined;
    CreateAccount: undefined;
    ResetPassword: undefined;
  }
}

const stages = ['signed-out'] as const;

export const accountFeature: AppFeature = {
  screens: {
    SignIn: {component: SignInScreen, path: 'sign-in', stages},
    CreateAccount: {component: CreateAccountScreen, path: 'create-account', stages},
    ResetPassword: {component: ResetPasswordScreen, path: 'reset-password', stages},
  },
};
