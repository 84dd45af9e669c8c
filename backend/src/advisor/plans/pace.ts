import type { Party } from '@countdown/core';
import { youngestAge } from '../../guide/destinations';

/** How much a group can do in a day. The youngest traveller sets it. */
export interface Pace {
  youngest: number;
  /** What opens every afternoon, for small children. */
  afternoonBreak: 'Nap' | 'Rest' | null;
  earlyEvenings: boolean;
  sightsPerDay: number;
  wholeDaysInARow: number;
}

const OLDEST_NAPPING = 2;
const OLDEST_RESTING = 5;
const OLDEST_EARLY_TO_BED = 7;
const FIRST_TEENAGE_YEAR = 13;

export function paceOf(party: Party): Pace {
  const youngest = youngestAge(party);
  const small = youngest <= OLDEST_RESTING;
  const rest = youngest <= OLDEST_NAPPING ? 'Nap' : 'Rest';
  return {
    youngest,
    afternoonBreak: small ? rest : null,
    earlyEvenings: youngest <= OLDEST_EARLY_TO_BED,
    sightsPerDay: youngest < FIRST_TEENAGE_YEAR ? 2 : 3,
    wholeDaysInARow: small ? 1 : 2,
  };
}
