import type { IdentitySignIn } from '@countdown/core';
import { appleAuth } from '@invertase/react-native-apple-authentication';
import { getApps } from '@react-native-firebase/app';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

export { AppleButton } from '@invertase/react-native-apple-authentication';
export { GoogleSigninButton } from '@react-native-google-signin/google-signin';

export const canAskApple = (): boolean => Platform.OS === 'ios' && appleAuth.isSupported;

/** On iOS, Google reads its client from Firebase's config file. */
export const canAskGoogle = (): boolean => Platform.OS === 'android' || getApps().length > 0;

/** Null when the person cancels. The library makes the nonce, and gives Apple its hash. */
export async function askApple(): Promise<IdentitySignIn | null> {
  try {
    const { identityToken, nonce, authorizationCode } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
    });
    if (!identityToken) {
      throw new Error('Apple gave no identity token.');
    }
    return {
      provider: 'apple',
      identityToken,
      nonce,
      authorizationCode: authorizationCode ?? undefined,
    };
  } catch (error) {
    if ((error as { code?: string }).code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Null when the person cancels. */
export async function askGoogle(webClientId: string): Promise<IdentitySignIn | null> {
  GoogleSignin.configure({ webClientId });
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') {
    return null;
  }
  // Otherwise Google remembers the choice, and the next person here gets this account unasked.
  await GoogleSignin.signOut();
  if (!response.data.idToken) {
    throw new Error('Google gave no identity token.');
  }
  return { provider: 'google', identityToken: response.data.idToken };
}
