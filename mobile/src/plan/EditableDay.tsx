import type { CalendarDate, PlanSlot } from '@countdown/core';
import { memo, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import Notice from '../components/Notice';
import { colors, space } from '../lib/theme';
import { useOffline } from '../stores/connection';
import DayCard from './DayCard';
import type { EditedDay } from './planWithEdits';
import RegenerateButton, { type RegenerateState } from './RegenerateButton';
import SlotClash from './SlotClash';
import SlotEditor, { type OpenEditor } from './SlotEditor';
import SlotRow from './SlotRow';

/** Flat and stable, so that a change to one day draws only that day again. */
interface EditableDayProps extends EditedDay {
  userId: string;
  tripId: string;
  tripName: string;
  today: boolean;
  /** Given only to the day that holds the slot. */
  openSlotId: string | undefined;
  editorRef: Ref<OpenEditor>;
  onOpen: (slotId: string) => void;
  onClose: () => void;
  /** Without it, the day has no Regenerate button. */
  regenerate: RegenerateState | undefined;
  regenerateLocked: boolean;
  onRegenerate: (date: CalendarDate) => void;
  failure: string | undefined;
}

function EditableDay(props: EditableDayProps): ReactNode {
  const { day, unsent, userId, tripId, tripName, regenerate } = props;
  const sendingWord = useOffline() ? 'Waiting to send' : 'Saving…';

  const renderSlot = (slot: PlanSlot): ReactNode => {
    const { edit, obstacle } = unsent[slot.id] ?? {};
    if (slot.id === props.openSlotId) {
      const place = { tripName, date: day.date, part: slot.part };
      return (
        <SlotEditor
          ref={props.editorRef}
          target={{ userId, tripId, slotId: slot.id, place }}
          slot={slot}
          queued={edit}
          onClose={props.onClose}
        />
      );
    }
    if (edit && obstacle?.kind === 'clash') {
      return <SlotClash slot={slot} edit={edit} />;
    }
    return (
      <>
        <SlotRow
          slot={slot}
          status={edit && !obstacle ? sendingWord : undefined}
          onPress={() => props.onOpen(slot.id)}
        />
        {obstacle?.kind === 'refused' && (
          <AppText variant="small" color={colors.error} role="alert" style={styles.refusal}>
            Not saved. {obstacle.message}
          </AppText>
        )}
      </>
    );
  };

  return (
    <DayCard
      day={day}
      today={props.today}
      renderSlot={renderSlot}
      notice={<Notice tone="error" message={props.failure} />}
      action={
        regenerate && (
          <RegenerateButton
            dayNumber={day.index + 1}
            state={regenerate}
            locked={props.regenerateLocked}
            onPress={() => props.onRegenerate(day.date)}
          />
        )
      }
    />
  );
}

export default memo(EditableDay);

const styles = StyleSheet.create({ refusal: { marginTop: space.xs } });
