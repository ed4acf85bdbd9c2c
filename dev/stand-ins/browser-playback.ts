/**
 * A browser rejects `play()` when a pause interrupts it or when sound needs a tap first. expo-video's browser
 * player drops that promise, and a phone's player has none.
 */
export function ignoreInterruptedPlayback(): void {
  addEventListener('unhandledrejection', (event) => {
    if (event.reason instanceof DOMException && event.reason.message.includes('play()'))
      event.preventDefault();
  });
}
