import { DeviceEventEmitter } from 'react-native';

declare const nodeFetch: typeof fetch;

let connected = true;

function connection(): object {
  const type = connected ? 'wifi' : 'none';
  return { type, isConnected: connected, isInternetReachable: connected, details: {} };
}

/** The native half of NetInfo. */
export const netInfoModule = {
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: async (): Promise<object> => connection(),
};

export const phoneFetch: typeof fetch = (...request) =>
  connected ? nodeFetch(...request) : Promise.reject(new TypeError('Network request failed'));

export function setConnected(value: boolean): void {
  connected = value;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', connection());
}
