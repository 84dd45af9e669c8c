import {
  listInWords,
  type Trip,
  type TripChange,
  tripChanges,
  type TripInput,
} from '@countdown/core';
import { StackActions } from '@react-navigation/native';
import { ApiError } from '../api/http';
import { useDeleteTrip, useSaveTrip } from '../api/trips';
import { formats } from '../lib/formats';
import { showSaveFailure } from './SaveNotice';
import { type Confirm, useLeaveGuard } from './useLeaveGuard';
import type { Travellers } from './useTravellers';
import type { TripForm } from './useTripForm';

export type Section = 'journey' | 'travellers' | 'details';

interface Editing {
  trip: Trip | undefined;
  tripForm: TripForm;
  travellers: Travellers;
  confirm: Confirm;
  /** Brings the section with the first error into view. */
  reveal: (section: Section) => void;
}

interface TripActions {
  save: () => void;
  saving: boolean;
  remove: () => void;
  removing: boolean;
}

const DETAIL_FIELDS = ['name', 'timeZone', 'homeTimeZone'];

export function useTripActions({
  trip,
  tripForm: { form, opened },
  travellers,
  confirm,
  reveal,
}: Editing): TripActions {
  const saveTrip = useSaveTrip(trip?.id);
  const deleteTrip = useDeleteTrip();
  const leave = useLeaveGuard(form.formState.isDirty || travellers.changed, confirm);

  const fail = (error: unknown): void => {
    showSaveFailure(form, error);
    if (error instanceof ApiError && error.fields.companionIds) {
      // Another device has changed or deleted someone who is ticked here.
      void travellers.query.refetch();
    }
  };

  /** False if the person would rather keep the days that the new dates drop. */
  async function sendChange(change: TripChange): Promise<boolean> {
    try {
      await saveTrip.mutateAsync(change);
      return true;
    } catch (error) {
      if (!(error instanceof ApiError) || error.code !== 'drops_days' || change.confirmDropDays) {
        throw error;
      }
      const days = listInWords((error.body.dates as string[]).map(formats.day));
      const confirmed = await confirm({
        title: 'Remove part of the plan?',
        message: `The new dates leave out ${days}. What you wrote there will be deleted.`,
        confirmLabel: 'Remove and save',
        cancelLabel: 'Keep editing',
        destructive: true,
      });
      return confirmed && sendChange({ ...change, confirmDropDays: true });
    }
  }

  async function send(input: TripInput): Promise<void> {
    const { ticked, fault } = await travellers.settle();
    const companionIds = ticked.map(({ id }) => id);
    if (fault) {
      reveal('travellers');
    } else if (trip) {
      const change = { ...tripChanges(opened, input), ...(travellers.changed && { companionIds }) };
      if (Object.keys(change).length === 0 || (await sendChange(change))) {
        leave(StackActions.popTo('TripHome', { tripId: trip.id }));
      }
    } else {
      const { id } = await saveTrip.mutateAsync({ ...input, companionIds });
      leave(StackActions.replace('TripHome', { tripId: id }));
    }
  }

  async function remove({ id, name, tier }: Trip): Promise<void> {
    const unlock = tier === 'unlocked' ? ', and so does its unlock' : '';
    const confirmed = await confirm({
      title: `Delete “${name}”?`,
      message: `Its plan, questions, share link and reminders go with it${unlock}. This cannot be undone.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (confirmed) {
      await deleteTrip.mutateAsync(id);
      leave(StackActions.popTo('Trips'));
    }
  }

  return {
    save: form.handleSubmit(
      input => send(input).catch(fail),
      errors =>
        reveal(
          Object.keys(errors).every(field => DETAIL_FIELDS.includes(field)) ? 'details' : 'journey',
        ),
    ),
    saving: form.formState.isSubmitting,
    remove: () => trip && remove(trip).catch(fail),
    removing: deleteTrip.isPending,
  };
}
