import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { simulateRestart } from '../support/app-state';
import { buildMedia, buildPickedMedia } from '../support/builders';
import { renderScreen } from '../support/render';
import {
  buildPickedVideo,
  createComposerApi,
  emitPlayerEvent,
  getPlayers,
  openComposer,
  pressButton,
  publishReel,
} from './support';

async function adjustSlider(name: string, actionName: 'increment' | 'decrement') {
  await fireEvent(await screen.findByRole('slider', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

async function getPublishedBody(api) {
  await waitFor(() => expect(api.getLastRequest('POST /posts')).toBeDefined());
  return api.getLastRequest('POST /posts').body;
}

test('a video over 90 seconds cannot continue, and the screen says why', async () => {
  await openComposer({ files: [buildPickedVideo(100_000)] });

  expect(await screen.findByText('Trim your reel to 90 seconds or less to publish it.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('a story video over 15 seconds cannot be published', async () => {
  await openComposer({ name: 'StoryComposer', files: [buildPickedVideo(15_001)] });

  expect(await screen.findByRole('button', { name: 'Publish story' })).toBeDisabled();
});

test('a video post can last 5 minutes', async () => {
  await openComposer({ params: { kind: 'post' }, files: [buildPickedVideo(300_000)] });

  expect(await screen.findByRole('button', { name: 'Next' })).toBeEnabled();
});

test('a screen reader can trim and move the kept range', async () => {
  const { user } = await openComposer({ files: [buildPickedVideo(100_000)] });

  await pressButton(user, 'Trim to fit');
  await adjustSlider('Move selection', 'increment');
  await adjustSlider('Trim end', 'decrement');

  expect(screen.getByText('0:01 – 1:30 · 89 s of 90 s')).toBeOnTheScreen();
});

test('the preview loops back to the start of the trimmed range', async () => {
  await openComposer();
  await adjustSlider('Trim start', 'increment');
  await adjustSlider('Trim end', 'decrement');
  getPlayers()[0].currentTime = 19.1;

  await emitPlayerEvent('timeUpdate', { currentTime: 19.1 });

  expect(getPlayers()[0].currentTime).toBe(1);
});

test('the post carries the trim, sound, cover, template, title card and caption', async () => {
  const { user, api } = await openComposer();
  await adjustSlider('Trim start', 'increment');
  await pressButton(user, 'Remove sound');
  await user.press(await screen.findByRole('radio', { name: 'Lower third' }));
  await pressButton(user, 'Next');
  await adjustSlider('Cover frame', 'increment');
  await user.paste(screen.getByLabelText('Caption'), 'One take');

  await pressButton(user, 'Publish reel');

  expect(await getPublishedBody(api)).toEqual({
    kind: 'reel',
    mediaKeys: ['source-1'],
    trim: { startMs: 1000, endMs: 20_000 },
    isMuted: true,
    coverMs: 2000,
    templateId: 'lower_third',
    titleCard: { title: 'Meher Rao', subtitle: 'Artist · Mumbai', detail: '@meher' },
    caption: 'One take',
    tags: [],
    isPortfolio: false,
    isDemoReel: false,
  });
});

test('a title over 40 characters is explained under its field', async () => {
  const { user } = await openComposer();
  await user.press(await screen.findByRole('radio', { name: 'Slate' }));
  await pressButton(user, 'Edit title card');
  await user.paste(await screen.findByLabelText('Title'), 'a'.repeat(41));

  await pressButton(user, 'Done');

  expect(await screen.findByText('Use at most 40 characters.')).toBeOnTheScreen();
});

test('photos are published as a slideshow, in order and without a trim', async () => {
  const api = createComposerApi().on(
    'POST /media',
    buildMedia({ key: 'first' }),
    buildMedia({ key: 'second' }),
  );
  const files = [buildPickedMedia({ uri: 'file:///1.jpg' }), buildPickedMedia({ uri: 'file:///2.jpg' })];
  const { user } = await openComposer({ api, files });

  await publishReel(user);

  expect(await getPublishedBody(api)).toMatchObject({ mediaKeys: ['first', 'second'], trim: null });
});

test('a video over 1 GB is refused with the limit', async () => {
  await openComposer({ files: [buildPickedVideo(20_000, { sizeBytes: 2_000_000_000 })] });

  expect(await screen.findByText('That file is over 1 GB. Choose a smaller one.')).toBeOnTheScreen();
});

test('publishing is blocked offline', async () => {
  const { user, services } = await openComposer();
  await pressButton(user, 'Next');

  await act(() => services.connectivity.setOnline(false));

  expect(screen.getByText("You're offline.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Publish reel' })).toBeDisabled();
});

test('an unpublished draft survives a restart', async () => {
  await openComposer();
  await adjustSlider('Trim end', 'decrement');

  await simulateRestart();
  await renderScreen('ReelComposer', { api: createComposerApi() });

  expect(await screen.findByText('0:00 – 0:19 · 19 s of 90 s')).toBeOnTheScreen();
});
