import { View } from 'react-native';

import { OverlayBadge } from '@/components/ui/badge';
import { Photo } from '@/components/ui/photo';
import { PhotoScrim } from '@/components/ui/photo-scrim';
import { Text } from '@/components/ui/text';
import { ThemeScope } from '@/components/ui/theme-provider';
import type { Project } from '@/lib/api/generated';

import { formatProjectDetails } from './project-labels';

type ProjectCoverProps = { project: Project; height: number; isHero?: boolean };

/** The cover photo, with the title and details over it. It grows past `height` for a long title. */
export function ProjectCover({ project, height, isHero = false }: ProjectCoverProps) {
  const details = formatProjectDetails(project);
  return (
    <ThemeScope scheme="dark">
      <View className="absolute inset-0">
        <Photo photo={project.cover} variant="card" fallbackIcon="film-outline" className="h-full w-full" />
        <PhotoScrim edge="bottom" className="h-3/4" />
      </View>
      <View
        className="items-start justify-end gap-0.5 px-4 pb-3"
        style={{ minHeight: height, paddingTop: height / 2 }}
      >
        {project.visibility === 'private' && <OverlayBadge icon="lock-closed" label="Private" />}
        <Text
          variant={isHero ? 'screenTitle' : 'header'}
          role={isHero ? 'heading' : undefined}
          tone="onPhoto"
          numberOfLines={isHero ? 4 : 2}
        >
          {project.title}
        </Text>
        {details !== '' && (
          <Text variant="label" weight="medium" tone="onPhoto">
            {details}
          </Text>
        )}
      </View>
    </ThemeScope>
  );
}
