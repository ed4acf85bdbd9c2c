import NetInfo from '@react-native-community/netinfo';
import { getAdapter } from 'axios';
import * as Location from 'expo-location';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import { createSocketIoSocket } from '@/lib/chat/socket';
import type { Connectivity, DeviceLocation, Services, VideoThumbnails } from '@/lib/services';

import { getApiUrl } from './api-url';
import { PermissionDeniedError } from './errors';
import { deviceDocumentPicker, deviceFileSharing, deviceFileStore } from './files';
import { getDeviceMapView } from './google-map-view';
import { deviceMediaPicker } from './media-picker';
import { secureTokenStore } from './token-store';

const connectivity: Connectivity = {
  // isConnected is null until the first reading, which must not block requests.
  subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};

const deviceLocation: DeviceLocation = {
  async getCurrentPosition() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) throw new PermissionDeniedError('location');
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};

const videoThumbnails: VideoThumbnails = {
  async createThumbnail(videoUri, timeMs) {
    const { uri } = await getThumbnailAsync(videoUri, { time: Math.round(timeMs), quality: 0.6 });
    return uri;
  },
};

export function createDeviceServices(): Services {
  // NetInfo otherwise polls a third-party URL for isInternetReachable, which the app does not read.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    apiUrl: getApiUrl(),
    httpAdapter: getAdapter('xhr'),
    createChatSocket: createSocketIoSocket,
    connectivity,
    tokenStore: secureTokenStore,
    mediaPicker: deviceMediaPicker,
    documentPicker: deviceDocumentPicker,
    fileStore: deviceFileStore,
    fileSharing: deviceFileSharing,
    videoThumbnails,
    deviceLocation,
    MapView: getDeviceMapView(),
  };
}
