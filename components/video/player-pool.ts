import { createVideoPlayer, type VideoPlayer } from 'expo-video';

// Phones have few hardware decoders, and creating a player blocks the UI thread.
const MAX_PLAYER_COUNT = 3;

type Lease = { player: VideoPlayer | null; onAcquired: (player: VideoPlayer) => void };

const players: VideoPlayer[] = [];
const leases = new Set<Lease>();

function createPlayer(): VideoPlayer {
  const player = createVideoPlayer(null);
  // A muted video leaves other apps' audio playing, and an audible one interrupts it.
  player.audioMixingMode = 'auto';
  player.allowsExternalPlayback = false;
  players.push(player);
  return player;
}

function findIdlePlayer(): VideoPlayer | null {
  const leasedPlayers = [...leases].map((lease) => lease.player);
  const idlePlayer = players.find((player) => !leasedPlayers.includes(player));
  return idlePlayer ?? (players.length < MAX_PLAYER_COUNT ? createPlayer() : null);
}

function assignPlayers(): void {
  for (const lease of leases) {
    if (lease.player) continue;
    lease.player = findIdlePlayer();
    if (lease.player) lease.onAcquired(lease.player);
  }
}

/** iOS runs `replaceAsync` calls concurrently, so an unfinished clear could cancel the next lease's load. */
async function releaseLease(lease: Lease, player: VideoPlayer): Promise<void> {
  player.pause();
  configurePlayer(player, { timeUpdateEventInterval: 0 });
  await Promise.allSettled([player.replaceAsync(null)]);
  leases.delete(lease);
  assignPlayers();
}

/** Calls `onAcquired` with a player as soon as one is idle. Returns the function that releases it. */
export function acquirePlayer(onAcquired: (player: VideoPlayer) => void): () => void {
  const lease: Lease = { player: null, onAcquired };
  leases.add(lease);
  assignPlayers();

  return () => {
    if (lease.player) void releaseLease(lease, lease.player);
    else leases.delete(lease);
  };
}

type PlayerSettings = Pick<VideoPlayer, 'currentTime' | 'loop' | 'muted' | 'timeUpdateEventInterval'>;

export function configurePlayer(player: VideoPlayer, settings: Partial<PlayerSettings>): void {
  Object.assign(player, settings);
}
