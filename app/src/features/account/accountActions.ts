import {
  sessionSchema,
  userSchema,
  type PasswordReset,
  type Profile,
  type SignIn,
  type SignUp,
} from '@fishing-chart/core/api/accounts';
import type { SessionStore } from './SessionStore';

function requestCode(store: SessionStore, path: string, body: object): Promise<void> {
  return store.publicApi.sendRequest({ method: 'POST', path, body });
}

async function requestSession(store: SessionStore, path: string, body: object): Promise<void> {
  const session = await store.publicApi.requestJson({ method: 'POST', path, body }, sessionSchema);
  await store.startSession(session);
}

export function requestSignUpCode(store: SessionStore, email: string): Promise<void> {
  return requestCode(store, '/auth/signup-code', { email });
}

export function requestResetCode(store: SessionStore, email: string): Promise<void> {
  return requestCode(store, '/auth/reset-code', { email });
}

export function requestPhoneCode(store: SessionStore, phone: string): Promise<void> {
  return requestCode(store, '/auth/phone-code', { phone });
}

export function signIn(store: SessionStore, credentials: SignIn): Promise<void> {
  return requestSession(store, '/auth/signin', credentials);
}

export function signUp(store: SessionStore, details: SignUp): Promise<void> {
  return requestSession(store, '/auth/signup', details);
}

export function resetPassword(store: SessionStore, details: PasswordReset): Promise<void> {
  return requestSession(store, '/auth/reset', details);
}

export async function updateProfile(
  store: SessionStore,
  userId: string,
  profile: Profile,
): Promise<void> {
  const user = await store
    .createApiClient(userId)
    .requestJson({ method: 'PATCH', path: '/auth/user', body: profile }, userSchema);
  await store.updateUser(user);
}
