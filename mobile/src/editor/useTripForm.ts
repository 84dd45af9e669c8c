import {
  blankDraft,
  dateAt,
  type DateRange,
  draftName,
  draftOf,
  hasTimes,
  isTripDate,
  type Journey,
  journeyOf,
  type Trip,
  type TripDraft,
  type TripInput,
  tripInputSchema,
} from '@countdown/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import {
  type FieldErrors,
  type Resolver,
  useForm,
  type UseFormReturn,
  useWatch,
} from 'react-hook-form';
import { useClock } from '../stores/clock';

export interface TripForm {
  form: UseFormReturn<TripDraft, unknown, TripInput>;
  /** As the editor opened, and as it stands. */
  opened: TripDraft;
  draft: TripDraft;
  errors: FieldErrors<TripDraft>;
  /** Null until the destination, dates and times make one. */
  journey: Journey | null;
  /** The trip's dates as far as they are known, else today: what offsets and ages are shown for. */
  dates: DateRange;
  change: (values: Partial<TripDraft>) => void;
}

// The schema reads the fields that it knows from the draft, and drops the rest.
const check = zodResolver(tripInputSchema) as unknown as Resolver<TripDraft, unknown, TripInput>;
const resolver: typeof check = (draft, ...rest) =>
  check({ ...draft, name: draftName(draft) }, ...rest);

export function useTripForm(trip: Trip | undefined): TripForm {
  const deviceZone = useClock(clock => clock.deviceZone);
  const today = useClock(clock => dateAt(clock.nowMs, clock.deviceZone));
  const [opened] = useState(() => (trip ? draftOf(trip) : blankDraft(deviceZone)));
  // Only the name can take focus, and that would scroll away from the errors above it.
  const form = useForm({
    resolver,
    defaultValues: opened,
    mode: 'onChange',
    shouldFocusError: false,
  });
  const draft = useWatch({ control: form.control }) as TripDraft;
  const { errors, isSubmitted } = form.formState;

  const startDate = isTripDate(draft.startDate) ? draft.startDate : today;
  const endDate =
    isTripDate(draft.endDate) && draft.endDate > startDate ? draft.endDate : startDate;
  const dates = useMemo(() => ({ startDate, endDate }), [startDate, endDate]);

  const change = (values: Partial<TripDraft>): void => {
    for (const field of Object.keys(values) as (keyof TripDraft)[]) {
      form.setValue(field, values[field] as TripDraft[typeof field], { shouldDirty: true });
    }
    // Before Save, only finished dates are judged: a half-typed year is not a mistake yet.
    if (isSubmitted) {
      void form.trigger();
    } else if (hasTimes(form.getValues())) {
      void form.trigger(['endDate', 'returnTime']);
    }
  };

  return { form, opened, draft, errors, journey: journeyOf(draft, deviceZone), dates, change };
}
