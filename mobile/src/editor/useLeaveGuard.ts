import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import type { useConfirm } from '../components/useConfirm';
import { useUnloadWarning } from './useUnloadWarning';

export type Confirm = ReturnType<typeof useConfirm>['confirm'];

export const confirmDiscard = (confirm: Confirm): Promise<boolean> =>
  confirm({
    title: 'Discard your changes?',
    message: 'They have not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });

/** Asks before any way out loses unsaved changes. Returns the way to leave without being asked. */
export function useLeaveGuard(
  unsaved: boolean,
  confirm: Confirm,
): (action: NavigationAction) => void {
  const navigation = useNavigation();
  const finished = useRef(false);
  useUnloadWarning(unsaved);
  usePreventRemove(unsaved, async ({ data }) => {
    if (finished.current || (await confirmDiscard(confirm))) {
      navigation.dispatch(data.action);
    }
  });
  return action => {
    finished.current = true;
    navigation.dispatch(action);
  };
}
