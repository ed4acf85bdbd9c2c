import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';

import { InlineVideo } from '@/components/video/inline-video';
import { acquirePlayer } from '@/components/video/player-pool';
import { VideoPlayer } from '@/components/video/video-player';

import { renderComponent } from '../support/render';
import { buildVideoMedia, getPlayers, getPlayingUris, pressButton } from './support';

function renderCards() {
  const props = { aspectRatio: 1, onPress: jest.fn() };
  return renderComponent(
    <>
      <InlineVideo {...props} video={buildVideoMedia('hidden')} isActive={false} />
      <InlineVideo {...props} video={buildVideoMedia('visible')} isActive />
    </>,
  );
}

test('a fourth request waits until a released player is cleared', async () => {
  const callbacks = [jest.fn(), jest.fn(), jest.fn(), jest.fn()];
  const [releaseFirst, ...otherReleases] = callbacks.map((callback) => acquirePlayer(callback));
  const [firstPlayer] = callbacks[0].mock.calls[0];

  releaseFirst();

  expect(firstPlayer.replaceAsync).toHaveBeenLastCalledWith(null);
  expect(callbacks[3]).not.toHaveBeenCalled();
  await waitFor(() => expect(callbacks[3]).toHaveBeenCalled());
  expect(callbacks[3].mock.calls[0][0]).toBe(firstPlayer);
  otherReleases.forEach((release) => release());
});

test('only the active card plays, muted until sound is turned on', async () => {
  const { user } = await renderCards();
  await waitFor(() => expect(getPlayingUris()).toEqual(['http://api.test/media/visible/display']));
  expect(getPlayers()[0].muted).toBe(true);

  await pressButton(user, 'Turn sound on');

  expect(getPlayers()[0].muted).toBe(false);
});

test('reduced motion stops autoplay', async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true);

  await renderComponent(
    <InlineVideo video={buildVideoMedia()} aspectRatio={1} isActive onPress={jest.fn()} />,
  );

  expect(getPlayers()).toEqual([]);
});

test('a video pauses in the background', async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  await renderCards();
  await waitFor(() => expect(getPlayingUris()).toHaveLength(1));
  const { currentState } = AppState;

  AppState.currentState = 'background';
  await act(() =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('background')),
  );
  const playingUris = getPlayingUris();
  AppState.currentState = currentState;

  expect(playingUris).toEqual([]);
});

test('the tap-to-play player loads on a tap and has sound', async () => {
  const { user } = await renderComponent(<VideoPlayer video={buildVideoMedia()} />);
  expect(screen.queryByTestId('video-view')).toBeNull();

  await pressButton(user, 'Play video');

  expect(getPlayers()).toMatchObject([{ playing: true, muted: false }]);
});
