import { Chip, ChipRow } from '@/components/ui/chip';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function FeedShortcuts() {
  const navigation = useAppNavigation();
  return (
    <ChipRow className="pb-2">
      <Chip label="Auditions" icon="megaphone-outline" onPress={() => navigation.navigate('Auditions')} />
      <Chip label="Groups" icon="people-outline" onPress={() => navigation.navigate('Groups')} />
      <Chip label="Projects" icon="film-outline" onPress={() => navigation.navigate('Projects')} />
      <Chip label="Reels" icon="play-outline" onPress={() => navigation.navigate('ReelViewer')} />
    </ChipRow>
  );
}
