import Constants from 'expo-constants';

const MAX_DEVICE_NAME_LENGTH = 100;

/** Returns the name that this phone has in the account's list of signed-in devices. */
export function getDeviceName(): string | undefined {
  const { deviceName } = Constants;
  return deviceName ? Array.from(deviceName).slice(0, MAX_DEVICE_NAME_LENGTH).join('') : undefined;
}
