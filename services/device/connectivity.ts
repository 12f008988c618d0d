import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

/** Only a hint, and often a wrong one: a reason to try the server, never a reason not to. */
export const onNetworkChange = (listener: () => void): void => void addNetworkStateListener(listener);

export const reportsNetwork = async (): Promise<boolean> =>
  (await getNetworkStateAsync()).isConnected === true;
