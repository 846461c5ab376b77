import NetInfo from '@react-native-community/netinfo';
import { createNativeNetwork } from './network.ts';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

test('probes the API rather than a third party', () => {
  createNativeNetwork('https://api.example.com');

  expect(NetInfo.configure).toHaveBeenLastCalledWith({
    reachabilityUrl: 'https://api.example.com/reachability',
    useNativeReachability: false,
  });
});

test.each([
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports state %j as online: %s', (state, expected) => {
  const listener = jest.fn();
  createNativeNetwork('https://api.example.com').watchConnectivity(listener);

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(expected);
});
