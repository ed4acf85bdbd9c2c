import { EventEmitter } from 'node:events';
import { useMemo } from 'react';
import { View } from 'react-native';

/** Replaces expo-video's native player. A test reaches it through the `player` prop of a rendered VideoView. */
class MockVideoPlayer {
  private readonly emitter = new EventEmitter();
  playing = false;
  muted = false;
  loop = false;
  currentTime = 0;
  duration = 0;
  status = 'readyToPlay';

  constructor(public source: unknown) {}

  play = jest.fn(() => this.setPlaying(true));
  pause = jest.fn(() => this.setPlaying(false));
  replay = jest.fn(() => this.setPlaying(true));
  seekBy = jest.fn((seconds) => (this.currentTime += seconds));
  replace = jest.fn((source) => (this.source = source));
  replaceAsync = jest.fn(async (source) => (this.source = source));
  release = jest.fn();

  addListener(eventName: string, listener: (payload: unknown) => void) {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  }

  emit(eventName: string, payload?: unknown) {
    this.emitter.emit(eventName, payload);
  }

  private setPlaying(isPlaying: boolean) {
    this.playing = isPlaying;
    this.emit('playingChange', { isPlaying });
  }
}

export function createVideoPlayer(source: unknown) {
  return new MockVideoPlayer(source);
}

/** Like the real hook, it creates a new player when the source's content changes. */
export function useVideoPlayer(source: unknown, setUpPlayer?: (player: MockVideoPlayer) => void) {
  const sourceJson = JSON.stringify(source ?? null);
  return useMemo(() => {
    const player = createVideoPlayer(JSON.parse(sourceJson));
    setUpPlayer?.(player);
    return player;
    // eslint-disable-next-line react-hooks/exhaustive-deps -- setUpPlayer runs once for each player.
  }, [sourceJson]);
}

export function VideoView(props: object) {
  return <View testID="video-view" {...props} />;
}
