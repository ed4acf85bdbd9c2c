import { Text } from './text';

export function Wordmark({ size = 'large' }: { size?: 'large' | 'small' }) {
  return (
    <Text variant={size === 'large' ? 'screenTitle' : 'detailTitle'} role="heading" aria-label="Setfolk">
      Setfolk<Text tone="gold">.</Text>
    </Text>
  );
}
