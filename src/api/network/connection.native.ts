import NetInfo from "@react-native-community/netinfo";

import type { WatchConnection } from "./connection";

export const watchConnection: WatchConnection = (listener) => {
  // Unless told this first, netinfo pings Google every minute on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
};
