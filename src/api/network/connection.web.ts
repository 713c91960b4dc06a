import type { WatchConnection } from "./connection";

export const watchConnection: WatchConnection = (listener) => {
  const report = (): void => listener(navigator.onLine);
  addEventListener("online", report);
  addEventListener("offline", report);
  report();
};
