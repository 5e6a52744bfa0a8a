import {
  addEventListener,
  configure,
  type NetInfoState,
  NetInfoStateType,
} from '@react-native-community/netinfo';

import type { ConnectionType, NetworkAdapter } from '@/types/network';

function toConnectionType({ isConnected, type, details }: NetInfoState): ConnectionType {
  // `isConnected` is null until the first reading, which does not mean offline.
  if (isConnected === false) return 'offline';
  return type === NetInfoStateType.cellular || details?.isConnectionExpensive ? 'cellular' : 'wifi';
}

export function createNetworkAdapter(): NetworkAdapter {
  // By default netinfo polls a Google host on iOS.
  configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: (listener) => addEventListener((state) => listener(toConnectionType(state))),
  };
}
