import * as Location from 'expo-location';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import { createSocketIoSocket } from '@/lib/chat/socket';
import type { DeviceLocation, Services, VideoThumbnails } from '@/lib/services';

import { getApiUrl } from './api-url';
import { createDeviceConnectivity } from './connectivity';
import { PermissionDeniedError } from './errors';
import { deviceDocumentPicker, deviceFileSharing, deviceFileStore } from './files';
import { getDeviceMapView } from './google-map-view';
import { deviceHttpAdapter } from './http-adapter';
import { deviceMediaPicker } from './media-picker';
import { secureTokenStore } from './token-store';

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
  return {
    apiUrl: getApiUrl(),
    httpAdapter: deviceHttpAdapter,
    createChatSocket: createSocketIoSocket,
    connectivity: createDeviceConnectivity(),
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
