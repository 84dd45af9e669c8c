import type { User } from '@countdown/core';
import { type ReactNode, useState } from 'react';
import { useAccount } from '../api/account';
import Awaiting from '../components/Awaiting';
import Card from '../components/Card';
import Notice from '../components/Notice';
import Row from '../components/Row';
import PasswordForm from './PasswordForm';

const SIGNED_IN_WITH: Record<User['provider'], string> = {
  password: 'Signed in with a password',
  apple: 'Signed in with Apple',
  google: 'Signed in with Google',
};

export default function AccountCard(): ReactNode {
  const account = useAccount();
  const [password, setPassword] = useState<'kept' | 'changing' | 'changed'>('kept');
  if (!account.data) {
    return <Awaiting query={account} what="your account" />;
  }
  const { email, provider } = account.data;
  return (
    <>
      <Card>
        <Row icon="account" title={email ?? 'Your account'} detail={SIGNED_IN_WITH[provider]} />
        {provider === 'password' && password !== 'changing' && (
          <Row
            icon="lock-outline"
            title="Change password"
            onPress={() => setPassword('changing')}
          />
        )}
      </Card>
      {password === 'changing' && (
        <PasswordForm
          onChanged={() => setPassword('changed')}
          onCancel={() => setPassword('kept')}
        />
      )}
      {password === 'changed' && (
        <Notice icon="check" message="Password changed. Your other devices are signed out." />
      )}
    </>
  );
}
