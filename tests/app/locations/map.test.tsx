import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { LocationBrowser } from '@/app/locations/location-browser';
import { PinField } from '@/app/locations/pin-field';
import { PermissionDeniedError } from '@/lib/device/errors';
import { getDeviceMapView, GoogleMapView } from '@/lib/device/google-map-view';
import { getBounds } from '@/lib/maps/regions';

import { buildAccount, buildCity } from '../support/builders';
import { timeoutError } from '../support/fake-api';
import { getCurrentRoute, renderComponent } from '../support/render';
import { buildLocation, createLocationsApi } from './builders';

// The library's JavaScript runs unchanged. On import it looks for its native module and for Google's view.
jest.mock('react-native-maps', () => {
  const { TurboModuleRegistry, UIManager } = jest.requireActual('react-native');
  const spies = [
    jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue({}),
    jest.spyOn(UIManager, 'hasViewManagerConfig').mockReturnValue(true),
  ];
  const library = jest.requireActual('react-native-maps');
  for (const spy of spies) spy.mockRestore();
  return library;
});

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

const HOME_CITY = buildCity({ latitude: 34, longitude: -118.25 });
const DENIED_LOCATION = { getCurrentPosition: () => Promise.reject(new PermissionDeniedError('location')) };

async function openMap(locations = [buildLocation()], services = {}) {
  const view = await renderComponent(<LocationBrowser />, {
    api: createLocationsApi(locations),
    account: buildAccount({ city: HOME_CITY }),
    services: { MapView: GoogleMapView, deviceLocation: DENIED_LOCATION, ...services },
  });
  await view.user.press(await screen.findByRole('button', { name: 'Map' }));
  return view;
}

async function openReadyMap(locations?) {
  const view = await openMap(locations);
  await fireEvent(screen.getByTestId('google-map'), 'mapReady');
  return view;
}

test('the Map button is hidden while the list has failed to load', async () => {
  const api = createLocationsApi().on('GET /locations', timeoutError);

  await renderComponent(<LocationBrowser />, { api, services: { MapView: GoogleMapView } });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Map' })).toBeNull();
});

test('the map centres on the profile city when location access is denied', async () => {
  await openReadyMap();

  expect(await screen.findByText('$850')).toBeOnTheScreen();
  expect(screen.getByTestId('google-map').props.initialRegion).toMatchObject({
    latitude: 34,
    longitude: -118.25,
  });
});

test('the map centres on the device when access is granted', async () => {
  await openMap([], { deviceLocation: { getCurrentPosition: async () => ({ lat: 51.5, lng: -0.12 }) } });

  await waitFor(() =>
    expect(screen.getByTestId('google-map').props.initialRegion).toMatchObject({
      latitude: 51.5,
      longitude: -0.12,
    }),
  );
});

test('a price pin shows a card that opens the location', async () => {
  const { user } = await openReadyMap();

  await fireEvent.press(await screen.findByLabelText('Brick loft, $850 a day'), {
    stopPropagation: jest.fn(),
  });
  await user.press(await screen.findByText('Industrial · Arts District · 25 crew'));

  expect(getCurrentRoute()).toEqual({ name: 'LocationDetail', params: { locationId: 'location-1' } });
});

test('a tap beside the pins replaces the card with the List button', async () => {
  await openReadyMap();
  await fireEvent.press(await screen.findByLabelText('Brick loft, $850 a day'), {
    stopPropagation: jest.fn(),
  });
  await screen.findByTestId('pin-card');

  await fireEvent.press(screen.getByTestId('google-map'), { nativeEvent: { action: 'press' } });

  expect(screen.queryByTestId('pin-card')).toBeNull();
  expect(screen.getByRole('button', { name: 'List' })).toBeOnTheScreen();
});

test('pins that would overlap form a cluster', async () => {
  await openReadyMap([buildLocation(), buildLocation({ id: 'location-2', latitude: 34.047 })]);

  expect(await screen.findByLabelText('2 locations. Zoom in')).toBeOnTheScreen();
  expect(screen.queryByText('$850')).toBeNull();
});

test('Search this area requests the bounds around the moved map', async () => {
  const { api, user } = await openReadyMap();
  const region = { latitude: 50, longitude: 10, latitudeDelta: 10, longitudeDelta: 10 };

  await fireEvent(screen.getByTestId('google-map'), 'regionChangeComplete', { nativeEvent: { region } });
  await user.press(await screen.findByRole('button', { name: 'Search this area' }));

  await waitFor(() =>
    expect(api.getLastRequest('GET /locations/pins').query).toEqual({
      north: '58.5',
      south: '41.5',
      east: '18.5',
      west: '1.5',
    }),
  );
});

test('a map that throws leads back to the list', async () => {
  const errorSpy = jest.spyOn(console, 'error').mockImplementation();
  function FailingMapView() {
    throw new Error('map view failed to mount');
  }
  const { user } = await openMap(undefined, { MapView: FailingMapView });

  await user.press(await screen.findByRole('button', { name: 'Show the list' }));

  expect(await screen.findByText('Brick loft')).toBeOnTheScreen();
  errorSpy.mockRestore();
});

async function openPinPicker(onChange) {
  const { user } = await renderComponent(<PinField value={null} error={undefined} onChange={onChange} />, {
    account: buildAccount({ city: HOME_CITY }),
    services: { MapView: GoogleMapView },
  });
  await user.press(await screen.findByRole('button', { name: 'Set the pin on the map' }));
  return user;
}

test('a pin cannot be saved from a map of the whole city', async () => {
  await openPinPicker(jest.fn());

  expect(await screen.findByRole('button', { name: 'Save pin' })).toBeDisabled();
});

test('a pin is saved at the centre of a street-level map', async () => {
  const onChange = jest.fn();
  const user = await openPinPicker(onChange);
  const region = { latitude: 34.1, longitude: -118.2, latitudeDelta: 0.01, longitudeDelta: 0.01 };

  await fireEvent(await screen.findByTestId('google-map'), 'regionChangeComplete', {
    nativeEvent: { region },
  });
  await user.press(screen.getByRole('button', { name: 'Save pin' }));

  expect(onChange).toHaveBeenCalledWith({ latitude: 34.1, longitude: -118.2 });
});

test.each([
  [true, GoogleMapView],
  [false, null],
])("hasGoogleMapsKey %s for this platform decides the phone's map view", (hasKey, expectedView) => {
  Constants.expoConfig.extra.hasGoogleMapsKey = { [Platform.OS]: hasKey };

  expect(getDeviceMapView()).toBe(expectedView);
});

test('bounds wrap at the antimeridian', () => {
  const bounds = getBounds({ latitude: 0, longitude: 178, latitudeDelta: 10, longitudeDelta: 10 });

  expect(bounds).toEqual({ north: 5, south: -5, east: -177, west: 173 });
});
