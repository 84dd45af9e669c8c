import { DAY_PART_NAMES } from '@countdown/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Notice from '../components/Notice';
import { useConfirm } from '../components/useConfirm';
import { formats } from '../lib/formats';
import { space } from '../lib/theme';
import { dropEdit, type QueuedEdit } from './editQueue';
import { SlotWords } from './SlotRow';

interface StrandedEditProps {
  edit: QueuedEdit;
  /** Why it has nowhere to go. */
  reason: string;
}

/** Text whose slot or trip has gone. It stays until the person lets it go. */
export default function StrandedEdit({ edit, reason }: StrandedEditProps): ReactNode {
  const { text, place } = edit;
  const { confirm, dialog } = useConfirm();

  const discard = async (): Promise<void> => {
    const confirmation = {
      title: 'Discard this text?',
      message: 'It is not saved anywhere else.',
      confirmLabel: 'Discard text',
      destructive: true,
    };
    if (await confirm(confirmation)) {
      await dropEdit(edit);
    }
  };

  return (
    <Notice
      tone="warning"
      message={`Your edit wasn't saved. ${reason} Copy the text if you want to keep it.`}>
      <View style={styles.words}>
        <AppText variant="label" quiet>
          {formats.day(place.date)} · {DAY_PART_NAMES[place.part]}
        </AppText>
        <SlotWords text={text} whenEmpty="Left empty" selectable />
      </View>
      <Button small kind="danger" label="Discard" onPress={discard} />
      {dialog}
    </Notice>
  );
}

const styles = StyleSheet.create({ words: { gap: space.xs } });
