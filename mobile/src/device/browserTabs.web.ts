let opened: BroadcastChannel | undefined;

// One channel both sends and listens, so a tab does not hear itself.
const channel = (): BroadcastChannel => (opened ??= new BroadcastChannel('edits'));

export function tellOtherTabs(): void {
  channel().postMessage(null);
}

export function onWordFromOtherTabs(listener: () => void): () => void {
  channel().addEventListener('message', listener);
  return () => channel().removeEventListener('message', listener);
}

/** Has the browser ask before a reload or a close, until the returned function is called. */
export function askBeforeTabCloses(): () => void {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
