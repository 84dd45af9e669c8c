import { useSyncExternalStore } from 'react';

const SMALLEST_KEYBOARD = 150;

function subscribe(onChange: () => void): () => void {
  window.visualViewport?.addEventListener('resize', onChange);
  return () => window.visualViewport?.removeEventListener('resize', onChange);
}

// Browsers have no keyboard event: the keyboard shows as a viewport shorter than the window.
function isOpen(): boolean {
  const viewport = window.visualViewport;
  return !!viewport && window.innerHeight - viewport.height * viewport.scale > SMALLEST_KEYBOARD;
}

export const useKeyboardOpen = (): boolean => useSyncExternalStore(subscribe, isOpen);
