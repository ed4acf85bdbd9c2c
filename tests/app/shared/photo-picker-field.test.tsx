import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { z } from 'zod';

import { FormField } from '@/components/form/form-field';
import { PhotoPickerField } from '@/components/form/photo-picker-field';
import { SubmitBar } from '@/components/form/submit-bar';
import { useAppForm } from '@/hooks/use-app-form';
import { PermissionDeniedError } from '@/lib/device/errors';
import { createPhotosSchema, toPhotoItem } from '@/lib/media/photo-items';

import { buildMedia, buildPickedMedia } from '../support/builders';
import { chooseDialogAction } from '../support/dialogs';
import { FakeApi, networkError } from '../support/fake-api';
import { renderComponent } from '../support/render';

const photosSchema = z.object({ photoKeys: createPhotosSchema({ min: 1, max: 10 }) });

function PhotoForm({ photos, onSubmit }) {
  const form = useAppForm({ schema: photosSchema, defaultValues: { photoKeys: photos }, onSubmit });
  return (
    <>
      <FormField control={form.control} name="photoKeys">
        {(field) => <PhotoPickerField label="Photos" maxCount={10} {...field} />}
      </FormField>
      <SubmitBar form={form} label="Save" />
    </>
  );
}

async function renderPhotoForm({ api = new FakeApi(), photos = [] } = {}) {
  const onSubmit = jest.fn();
  const { user, services } = await renderComponent(<PhotoForm photos={photos} onSubmit={onSubmit} />, {
    api,
  });
  const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));
  async function pickPhotos(count) {
    services.mediaPicker.pickMedia.mockResolvedValue(Array.from({ length: count }, () => buildPickedMedia()));
    await pressButton('Add photos');
    await pressButton('Choose from library');
    await screen.findByLabelText(`Remove photo ${count}`);
  }
  return { user, onSubmit, services, pressButton, pickPhotos };
}

const waitForUploads = () => waitFor(() => expect(screen.queryAllByLabelText(/^Uploading/)).toHaveLength(0));
const replyNever = () => new Promise(() => {});

test('picked photos upload and yield their keys in order', async () => {
  const keys = ['a', 'b', 'c', 'd', 'e'];
  const api = new FakeApi().on('POST /media', ...keys.map((key) => buildMedia({ key })));
  const { onSubmit, pressButton, pickPhotos } = await renderPhotoForm({ api });

  await pickPhotos(5);
  await waitForUploads();
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith({ photoKeys: ['a', 'b', 'c', 'd', 'e'] });
});

test('an upload has no timeout', async () => {
  const api = new FakeApi().on('POST /media', buildMedia());
  const { pickPhotos } = await renderPhotoForm({ api });

  await pickPhotos(1);
  await waitForUploads();

  expect(api.getLastRequest('POST /media').config.timeout).toBe(0);
});

test('a failed upload can be retried', async () => {
  const api = new FakeApi().on('POST /media', networkError, buildMedia({ key: 'a' }));
  const { onSubmit, pressButton, pickPhotos } = await renderPhotoForm({ api });

  await pickPhotos(1);
  await pressButton('Retry photo 1');
  await waitForUploads();
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith({ photoKeys: ['a'] });
});

test('the form is not submitted while a photo is uploading', async () => {
  const { onSubmit, pressButton, pickPhotos } = await renderPhotoForm({
    api: new FakeApi().on('POST /media', replyNever),
  });

  await pickPhotos(1);
  await pressButton('Save');

  expect(await screen.findByText(/^Wait for uploads to finish/)).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('removing a photo cancels its upload', async () => {
  const api = new FakeApi().on('POST /media', replyNever);
  const { pressButton, pickPhotos } = await renderPhotoForm({ api });

  await pickPhotos(1);
  await pressButton('Remove photo 1');

  expect(api.getLastRequest('POST /media').config.signal.aborted).toBe(true);
});

test('Make cover moves an existing photo to the front', async () => {
  const photos = ['a', 'b', 'c'].map((key) => toPhotoItem(buildMedia({ key })));
  const { user, onSubmit, pressButton } = await renderPhotoForm({ photos });

  await pressButton('Photo 3');
  await chooseDialogAction(user, 'Make cover');
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith({ photoKeys: ['c', 'a', 'b'] });
});

test("an old draft's photo is uploaded again", async () => {
  const photos = [
    { id: '1', file: buildPickedMedia(), media: buildMedia({ key: 'expired' }), uploadedAtMs: 0 },
  ];
  const api = new FakeApi().on('POST /media', buildMedia({ key: 'fresh' }));
  const { onSubmit, pressButton } = await renderPhotoForm({ api, photos });

  await waitForUploads();
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith({ photoKeys: ['fresh'] });
});

test('a denied camera permission is explained with a link to Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { services, pressButton } = await renderPhotoForm();
  services.mediaPicker.pickMedia.mockRejectedValue(new PermissionDeniedError('camera'));

  await pressButton('Add photos');
  await pressButton('Take a photo');
  expect(await screen.findByText('Allow camera access')).toBeOnTheScreen();
  await pressButton('Open Settings');

  await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1));
});
