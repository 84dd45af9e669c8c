import { type Generation, isLocked, type PlanDay, type Trip } from '@countdown/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { hasStatus, isUnreachable, messageOf } from '../api/http';
import { generatePlan } from '../api/plan';
import { useConfirm } from '../components/useConfirm';
import { uniqueKey } from '../lib/uniqueKey';
import { requestSignature, warningFor } from './generationRules';
import { sendEdits } from './sendEdits';

interface Failure {
  request: Generation;
  signature: string;
  message: string;
  /** Kept when no answer came, so that the retry is not charged again. */
  key?: string;
}

export interface Generator {
  generate: (request: Generation) => Promise<void>;
  running: Generation | undefined;
  failure: Pick<Failure, 'request' | 'message'> | undefined;
  dialog: ReactNode;
}

/** Generate, Rebuild all and Regenerate day: the Paywall, the confirmation, then the call. */
export function useGeneration(trip: Trip, days: readonly PlanDay[]): Generator {
  const { navigate } = useNavigation();
  const { confirm, dialog } = useConfirm();
  const [running, setRunning] = useState<Generation>();
  const [failed, setFailed] = useState<Failure>();
  const underWay = useRef(false);

  const generate = async (request: Generation): Promise<void> => {
    const wanted = request.scope === 'day' ? 'regenerateDay' : 'generate';
    const openPaywall = (): void => navigate('Paywall', { tripId: trip.id, wanted });
    if (isLocked(wanted, trip)) {
      return openPaywall();
    }
    const warning = warningFor(request, days, trip);
    if ((warning && !(await confirm(warning))) || underWay.current) {
      return;
    }
    const signature = requestSignature(request, days);
    const key = (failed?.signature === signature && failed.key) || uniqueKey();
    underWay.current = true;
    setRunning(request);
    setFailed(undefined);
    try {
      // The server can spare only the hand-written text that it has.
      await sendEdits();
      await generatePlan(trip.id, request, key);
    } catch (error) {
      if (hasStatus(error, 402)) {
        openPaywall();
      } else {
        const message = messageOf(error);
        setFailed({ request, signature, message, key: isUnreachable(error) ? key : undefined });
      }
    } finally {
      underWay.current = false;
      setRunning(undefined);
    }
  };

  // When the plan arrives after all, the failure is no longer news.
  const stillFailed = failed && failed.signature === requestSignature(failed.request, days);
  return { generate, running, failure: stillFailed ? failed : undefined, dialog };
}
