import * as ImagePicker from 'expo-image-picker';

import { deviceMediaPicker } from '@/lib/device/media-picker';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: false }),
}));

const VIDEO = { type: 'video', uri: 'file:///take.mov', width: 1920, height: 1080, duration: 8400.4 };

function chooseAssets(assets) {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: !assets, assets });
  return deviceMediaPicker.pickMedia({ source: 'library', kinds: ['image', 'video'], maxCount: 1 });
}

test('a video can be chosen without access to the library', async () => {
  expect(await chooseAssets([VIDEO])).toMatchObject([
    { kind: 'video', uri: 'file:///take.mov', durationMs: 8400 },
  ]);
});

test('files beyond maxCount are dropped', async () => {
  expect(await chooseAssets([VIDEO, VIDEO])).toHaveLength(1);
});

test('cancelling yields no files', async () => {
  expect(await chooseAssets(null)).toEqual([]);
});

test('a denied camera rejects with the name of the permission', async () => {
  const result = deviceMediaPicker.pickMedia({ source: 'camera', kinds: ['image'], maxCount: 1 });

  await expect(result).rejects.toMatchObject({ name: 'PermissionDeniedError', permission: 'camera' });
});
