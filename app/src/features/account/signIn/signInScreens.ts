import { reaction } from 'mobx';
import { useCallback, useSyncExternalStore } from 'react';
import { useDeviceStores } from '../../../shell/storeContexts';
import { CreateAccountScreen } from './CreateAccountScreen';
import { PhoneSignInScreen } from './PhoneSignInScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';

export const signInScreens = {
  SignIn: { screen: SignInScreen, options: { title: 'Sign in', headerShown: false } },
  CreateAccount: { screen: CreateAccountScreen, options: { title: 'Create an account' } },
  PhoneSignIn: { screen: PhoneSignInScreen, options: { title: 'Sign in by text' } },
  ResetPassword: { screen: ResetPasswordScreen, options: { title: 'Reset your password' } },
};

/** The `if` of these screens in the signed-in stack, so that signing in again closes them. */
export function useNeedsSignIn(): boolean {
  const { session } = useDeviceStores();
  const subscribe = useCallback(
    (listener: () => void) => reaction(() => session.needsSignIn, listener),
    [session],
  );
  return useSyncExternalStore(subscribe, () => session.needsSignIn);
}
