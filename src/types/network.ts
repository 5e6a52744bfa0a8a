/** `cellular` includes any connection that the system reports as metered. */
export type ConnectionType = 'wifi' | 'cellular' | 'offline';

export type NetworkAdapter = {
  /** Calls `listener` with the current type and on each change. Returns the unsubscribe function. */
  subscribe: (listener: (connectionType: ConnectionType) => void) => () => void;
};
