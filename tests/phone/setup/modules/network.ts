import { currentProcess } from '../appProcess';
import { network, networkListeners } from '../network';

const app = currentProcess();

function state() {
  const isConnected = network.reportedAsConnected ?? !network.isInAirplaneMode;
  return { type: isConnected ? 'WIFI' : 'NONE', isConnected, isInternetReachable: isConnected };
}

export const getNetworkStateAsync = () => app.call(state);

export const addNetworkStateListener = (listener: (current: ReturnType<typeof state>) => void) =>
  app.subscribe(networkListeners, () => listener(state()));
