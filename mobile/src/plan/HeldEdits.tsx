import { listInWords, unitFor } from '@countdown/core';
import type { ReactNode } from 'react';
import Notice from '../components/Notice';
import StrandedEdit from './StrandedEdit';
import type { EditedPlan } from './useEditedPlan';

/** Heads the Plan tab, since the slot that needs attention may be far below, or gone. */
export default function HeldEdits({ editedDays, stranded }: EditedPlan): ReactNode {
  const numbers = editedDays
    .filter(({ unsent }) => Object.values(unsent).some(({ obstacle }) => obstacle))
    .map(({ day }) => `${day.index + 1}`);
  return (
    <>
      {numbers.length > 0 && (
        <Notice
          tone="warning"
          message={`An edit wasn't saved. See ${unitFor(numbers.length, 'day')} ${listInWords(numbers)} below.`}
        />
      )}
      {stranded.map(edit => (
        <StrandedEdit key={edit.id} edit={edit} reason="Its day is no longer part of the trip." />
      ))}
    </>
  );
}
