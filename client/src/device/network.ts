import NetInfo from '@react-native-community/netinfo';

/** Call before anything listens. Left alone, NetInfo probes a Google address on iOS. */
export function configureNetwork(): void {
  NetInfo.configure({ reachabilityShouldRun: () => false });
}

/** Calls back with the present state, and on every change. Unknown counts as online. */
export function onConnection(listener: (online: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
