function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** 84000 becomes "1:24", and 3723000 becomes "1:02:03". */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.max(Math.round(durationMs / 1000), 0);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padNumber(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
