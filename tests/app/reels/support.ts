import { act, screen } from '@testing-library/react-native';

import templates from '@/server/assets/reel-templates.json';

import { buildPost } from '../posts/builders';
import { buildCurrentUser, buildMedia, buildPage, buildPickedMedia } from '../support/builders';
import { FakeApi } from '../support/fake-api';
import { renderScreen } from '../support/render';

export function buildVideoMedia(key = 'video-1') {
  return buildMedia({ key, kind: 'video', width: 1080, height: 1920, durationMs: 20_000 });
}

export function buildReel(id: string, overrides = {}) {
  return buildPost({
    id,
    kind: 'reel',
    caption: `Caption of ${id}`,
    media: [buildVideoMedia(id)],
    ...overrides,
  });
}

export function buildOwnReel(overrides = {}) {
  return buildReel('reel-1', { author: buildCurrentUser(), ...overrides });
}

export function buildPickedVideo(durationMs = 20_000, overrides = {}) {
  return buildPickedMedia({ kind: 'video', uri: 'file:///cache/take.mp4', durationMs, ...overrides });
}

export function createComposerApi() {
  return new FakeApi()
    .on('GET /reel-templates', { items: templates, slideDurationMs: 3000, slideFadeMs: 400 })
    .on('POST /media', buildVideoMedia('source-1'))
    .on('POST /posts', buildOwnReel({ status: 'uploading' }))
    .on('GET /posts/{postId}', buildOwnReel())
    .on('GET /posts/{postId}/comments', buildPage([]));
}

/** Opens a composer and picks `files` from the library. */
export async function openComposer({
  name = 'ReelComposer',
  files = [buildPickedVideo()],
  api = createComposerApi(),
  ...options
} = {}) {
  const view = await renderScreen(name, { api, ...options });
  view.services.mediaPicker.pickMedia.mockResolvedValue(files);
  await view.user.press(await screen.findByRole('button', { name: 'Choose from library' }));
  return view;
}

export async function pressButton(user, name: string | RegExp) {
  await user.press(await screen.findByRole('button', { name }));
}

export async function publishReel(user) {
  await pressButton(user, 'Next');
  await pressButton(user, 'Publish reel');
}

export function getPlayers() {
  return screen
    .queryAllByTestId('video-view', { includeHiddenElements: true })
    .map((view) => view.props.player);
}

export function getPlayingUris() {
  return getPlayers()
    .filter((player) => player.playing)
    .map((player) => player.source.uri);
}

export function emitPlayerEvent(eventName: string, payload?: object) {
  return act(() => getPlayers()[0].emit(eventName, payload));
}
