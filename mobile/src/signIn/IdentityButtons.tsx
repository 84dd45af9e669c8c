import type { IdentitySignIn } from '@countdown/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { signIn } from '../api/account';
import { useFeatures } from '../api/features';
import { ApiError } from '../api/http';
import Notice from '../components/Notice';
import {
  AppleButton,
  askApple,
  askGoogle,
  canAskApple,
  canAskGoogle,
  GoogleSigninButton,
} from '../device/identity';
import { radius, size } from '../lib/theme';

type Ask = () => Promise<IdentitySignIn | null>;

export default function IdentityButtons(): ReactNode {
  const features = useFeatures().data;
  const googleClientId = features?.googleClientId;
  const { mutate, isPending, error } = useMutation({
    mutationFn: async (ask: Ask) => {
      const identity = await ask();
      if (identity) {
        await signIn(identity);
      }
    },
  });
  return (
    <>
      {features?.appleSignIn && canAskApple() && (
        <AppleButton
          buttonStyle={AppleButton.Style.WHITE}
          buttonType={AppleButton.Type.SIGN_IN}
          cornerRadius={radius.control}
          style={styles.button}
          onPress={() => isPending || mutate(askApple)}
        />
      )}
      {!!googleClientId && canAskGoogle() && (
        <GoogleSigninButton
          size={GoogleSigninButton.Size.Wide}
          color={GoogleSigninButton.Color.Light}
          style={styles.button}
          disabled={isPending}
          onPress={() => mutate(() => askGoogle(googleClientId))}
        />
      )}
      {error && (
        <Notice
          tone="error"
          message={
            error instanceof ApiError
              ? error.message
              : 'That sign-in did not finish. Try again, or use an e-mail address and password.'
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { width: '100%', height: size.control } });
