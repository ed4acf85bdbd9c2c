import { File, Paths } from 'expo-file-system';

import { deviceFileStore } from '@/lib/device/files';
import { initializeApp } from '@/lib/initialize-app';
import { loadDraft, saveDraft } from '@/lib/storage/drafts';

import { simulateRestart } from '../support/app-state';
import { FakeApi } from '../support/fake-api';
import { createTestServices } from '../support/test-services';
import { createPickedFile } from './support';

function startApp() {
  return initializeApp({ ...createTestServices(new FakeApi()), fileStore: deviceFileStore });
}

test("a draft's file is found after an update has moved the app's directories", async () => {
  await startApp();
  const file = await deviceFileStore.keepFile(createPickedFile());
  const previousUri = file.uri.replace(Paths.document.uri, 'file:///previous-container/Documents/');
  saveDraft('reel', { files: [{ ...file, uri: previousUri }] });

  await simulateRestart();
  await startApp();

  expect(previousUri).not.toBe(file.uri);
  expect(loadDraft('reel')).toEqual({ files: [file] });
});

test('a start deletes the kept files that no draft refers to', async () => {
  await startApp();
  const usedFile = await deviceFileStore.keepFile(createPickedFile());
  const unusedFile = await deviceFileStore.keepFile(createPickedFile());
  saveDraft('reel', { files: [usedFile] });

  await simulateRestart();
  await startApp();

  expect([new File(usedFile.uri).exists, new File(unusedFile.uri).exists]).toEqual([true, false]);
});

test('releasing a file that was not kept leaves it in place', async () => {
  const file = createPickedFile();

  await deviceFileStore.releaseFile(file);

  expect(new File(file.uri).exists).toBe(true);
});
