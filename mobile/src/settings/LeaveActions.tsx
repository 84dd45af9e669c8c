import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { deleteAccount, signOut } from '../api/account';
import { messageOf } from '../api/http';
import Button from '../components/Button';
import Notice from '../components/Notice';
import { useConfirm } from '../components/useConfirm';
import { useUnsentEditCount } from '../plan/editQueue';
import { useUserId } from '../stores/session';

export default function LeaveActions(): ReactNode {
  const userId = useUserId();
  const unsent = useUnsentEditCount();
  const { confirm, dialog } = useConfirm();
  const leaving = useMutation({ mutationFn: signOut });
  const deletion = useMutation({ mutationFn: deleteAccount });

  async function askToSignOut(): Promise<void> {
    const agreed =
      unsent === 0 ||
      (await confirm({
        title: 'Sign out with unsent edits?',
        message: `${unsent === 1 ? '1 plan edit has' : `${unsent} plan edits have`} not been sent. Edits stay on this device, and are sent when you sign in here again.`,
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
      }));
    if (agreed) {
      leaving.mutate();
    }
  }

  async function askToDelete(): Promise<void> {
    const agreed = await confirm({
      title: 'Delete your account?',
      message:
        'Your trips, plans, companions and share links are deleted for good. This does not cancel store billing: cancel Premium first, under Manage subscription.',
      confirmLabel: 'Delete for good',
      destructive: true,
    });
    if (agreed && userId) {
      deletion.mutate(userId);
    }
  }

  return (
    <>
      <Button
        kind="outline"
        icon="logout"
        label="Sign out"
        busy={leaving.isPending}
        onPress={askToSignOut}
      />
      <Notice tone="error" message={deletion.error && messageOf(deletion.error)} />
      <Button
        kind="danger"
        icon="delete-outline"
        label="Delete account"
        busy={deletion.isPending}
        onPress={askToDelete}
      />
      {dialog}
    </>
  );
}
