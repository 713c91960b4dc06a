/** Calls the listener with the current state, and again on every change. */
export type WatchConnection = (listener: (isOnline: boolean) => void) => void;

export const watchConnection: WatchConnection;
