import type { Trip } from '@countdown/core';
import type { ReactNode } from 'react';
import { messageOf } from '../api/http';
import { useSetShared, useShareLink } from '../api/share';
import LinkActions from '../share/LinkActions';
import AppText from './AppText';
import Awaiting from './Awaiting';
import Button from './Button';
import Notice from './Notice';
import Sheet from './Sheet';
import { useConfirm } from './useConfirm';

interface ShareSheetProps {
  trip: Trip;
  onClose: () => void;
}

export default function ShareSheet({ trip, onClose }: ShareSheetProps): ReactNode {
  const link = useShareLink(trip.id);
  const { mutate: setShared, isPending, error } = useSetShared(trip.id);
  const { confirm, dialog } = useConfirm();

  const revoke = async (): Promise<void> => {
    const confirmation = {
      title: 'Revoke this link?',
      message: 'It stops working for everyone who has it. You can create a new one.',
      confirmLabel: 'Revoke',
      destructive: true,
    };
    if (await confirm(confirmation)) {
      setShared(false);
    }
  };

  return (
    <Sheet title="Share this trip" onClose={onClose}>
      <AppText quiet>
        Anyone with the link sees the countdown, the plan, the questions and the travellers’ ages,
        but not your list of names. They can’t edit anything. What they ask uses this trip’s
        questions.
      </AppText>
      <Notice tone="error" message={error && messageOf(error)} />
      {link.data === undefined && <Awaiting query={link} what="the link" />}
      {link.data === null && (
        <Button
          icon="link-variant"
          label="Create link"
          busy={isPending}
          onPress={() => setShared(true)}
        />
      )}
      {link.data && (
        <>
          <LinkActions url={link.data.url} tripName={trip.name} />
          <Button
            kind="danger"
            icon="link-variant-off"
            label="Revoke link"
            busy={isPending}
            onPress={revoke}
          />
        </>
      )}
      {dialog}
    </Sheet>
  );
}
