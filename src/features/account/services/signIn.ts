import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  updateProfile,
  type Auth,
  type User,
} from 'firebase/auth';
import type {z} from 'zod';
import {
  identityProviders,
  type Device,
  type IdentityProvider,
  type ProviderGrant,
} from '@core/device/Device';
import {i18n, languageOf} from '@core/i18n/defineTexts';
import type {AppDependencies} from '@core/runtime/AppDependencies';
import type {newAccount, passwordSignIn} from '@domain/account/credentials';
import {Refusal} from '@domain/kernel/Refusal';
import {throwAsRefusal} from './authRefusals';

export const signInWithPassword = (auth: Auth, {email, password}: z.input<typeof passwordSignIn>) =>
  signInWithEmailAndPassword(auth, email.trim(), password).catch(throwAsRefusal);

export async function signInWithProvider(
  {auth, device}: AppDependencies,
  provider: IdentityProvider,
) {
  const grant = await device.askForGrant(provider);
  const signedIn =
    grant && (await signInWithCredential(auth, grant.credential).catch(throwAsRefusal));
  if (signedIn && grant.name && !signedIn.user.displayName) {
    await setName(signedIn.user, grant.name);
  }
}

export async function createAccount(
  auth: Auth,
  {name, email, password}: z.input<typeof newAccount>,
) {
  const {user} = await createUserWithEmailAndPassword(auth, email.trim(), password).catch(
    throwAsRefusal,
  );
  await Promise.all([setName(user, name), sendVerification(auth, user)]);
}

async function setName(user: User, name: string) {
  await updateProfile(user, {displayName: name.trim()});
  // A fresh token is the only change of a user that the SDK announces.
  await user.getIdToken(true);
}

export function sendVerification(auth: Auth, user: User) {
  auth.languageCode = languageOf(i18n.language);
  return sendEmailVerification(user).catch(throwAsRefusal);
}

export async function checkVerification(user: User) {
  await user.reload().catch(throwAsRefusal);
  if (!user.emailVerified) {
    throw new Refusal('not-verified-yet');
  }
  await user.getIdToken(true);
}

export async function sendResetLink(auth: Auth, email: string) {
  auth.languageCode = languageOf(i18n.language);
  await sendPasswordResetEmail(auth, email.trim()).catch((error: unknown) =>
    Object(error).code === 'auth/user-not-found' ? undefined : throwAsRefusal(error),
  );
}

/** Apple comes first, because only a fresh prompt gives the code that revokes its grant. */
export const wayOfSigningIn = ({providerData}: User) =>
  identityProviders.find(provider =>
    providerData.some(({providerId}) => providerId === `${provider}.com`),
  ) ?? 'password';

/** Proves that it is still the same person, and gives Apple's grant if that is how they did. */
export async function signInAgain(device: Device, user: User, password: string) {
  const way = wayOfSigningIn(user);
  const grant: ProviderGrant | null =
    way === 'password'
      ? {credential: EmailAuthProvider.credential(user.email ?? '', password)}
      : await device.askForGrant(way);
  if (!grant) {
    throw new Refusal('sign-in-again');
  }
  await reauthenticateWithCredential(user, grant.credential).catch(throwAsRefusal);
  return grant.apple;
}
