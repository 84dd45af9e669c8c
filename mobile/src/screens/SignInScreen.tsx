import { type Credentials, credentialsSchema, LIMITS, registrationSchema } from '@countdown/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { register, signIn } from '../api/account';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Dial from '../components/Countdown/Dial';
import FormTextField from '../components/FormTextField';
import Icon from '../components/Icon';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import { showFailure } from '../lib/formErrors';
import { colors, space } from '../lib/theme';
import IdentityButtons from '../signIn/IdentityButtons';
import { useSession } from '../stores/session';

export default function SignInScreen(): ReactNode {
  const expired = useSession(state => state.expired);
  const [joining, setJoining] = useState(false);
  const form = useForm<Credentials>({
    resolver: zodResolver(joining ? registrationSchema : credentialsSchema),
    defaultValues: { email: '', password: '' },
  });
  const { errors, isSubmitting } = form.formState;

  const submit = form.handleSubmit(credentials =>
    (joining ? register(credentials) : signIn({ provider: 'password', ...credentials })).catch(
      error => showFailure(form, error),
    ),
  );

  return (
    <Screen>
      <View style={styles.welcome}>
        <Dial width={168} progress={0.72} color={colors.warm}>
          <Icon name="airplane" size={60} />
        </Dial>
        <AppText variant="title" role="heading" centred>
          Vacation Countdown
        </AppText>
        <AppText quiet centred>
          Watch your holiday come closer.
        </AppText>
      </View>
      {expired && <Notice message="Your session has ended. Sign in again to carry on." />}
      <FormTextField
        control={form.control}
        name="email"
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        hint={joining ? `At least ${LIMITS.passwordMinCharacters} characters.` : undefined}
        secureTextEntry
        autoComplete={joining ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <Notice tone="error" message={errors.root?.message} />
      <Button label={joining ? 'Create account' : 'Sign in'} busy={isSubmitting} onPress={submit} />
      <IdentityButtons />
      <Button
        kind="plain"
        small
        label={joining ? 'I already have an account' : 'New here? Create an account'}
        onPress={() => {
          form.clearErrors();
          setJoining(!joining);
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingBottom: space.l,
  },
});
