import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createDeviceConnectivity } from '@/lib/device/connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s is reported as online %s', (isConnected, expected) => {
  const listener = jest.fn();
  createDeviceConnectivity().subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});

test('the state is read again when the app returns to the foreground', () => {
  createDeviceConnectivity().subscribe(jest.fn());

  jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
