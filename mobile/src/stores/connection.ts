import { create } from 'zustand';

/** Offline means that the last call did not reach the API, whatever the network says. */
export const useConnection = create<{ offline: boolean }>(() => ({ offline: false }));

export const useOffline = (): boolean => useConnection(state => state.offline);
