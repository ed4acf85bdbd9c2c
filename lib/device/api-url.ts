import Constants from 'expo-constants';

/** Returns `API_URL` from the build's environment, or else the server on the host that serves the bundle. */
export function getApiUrl(): string {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  if (typeof extra?.apiUrl === 'string' && extra.apiUrl !== '') {
    return extra.apiUrl.replace(/\/+$/, '');
  }
  if (!hostUri) {
    throw new Error('API_URL must be set when building an app that does not load its bundle from Metro');
  }
  return `http://${new URL(`http://${hostUri}`).hostname}:${extra?.developmentServerPort}`;
}
