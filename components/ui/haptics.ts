import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Plays the light impact that accompanies a committing action. */
export function playHaptic(): void {
  // A device without a vibration motor rejects, which must not affect the action.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
