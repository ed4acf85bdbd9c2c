import { type ReactNode, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { showErrorToast } from '@/components/error-toast';
import { confirmAction, type SheetAction, showActionSheet } from '@/components/ui/dialogs';
import { IconButton } from '@/components/ui/icon-button';
import { PHOTO_HEADER_HEIGHT, PhotoHeader } from '@/components/ui/photo-header';
import { Screen } from '@/components/ui/screen';
import { useGoBack } from '@/components/ui/screen-header';
import { showToast } from '@/components/ui/toast';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { deleteProject, type Project } from '@/lib/api/generated';

import { ProjectCover } from './project-cover';
import { invalidateProjects, removeCachedProject } from './project-queries';

const COVER_HEIGHT = 190;

export function useOwnerActions(project: Project): SheetAction[] {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const params = { projectId: project.id };

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete ${project.title}?`,
      message: "Its breakdown and everyone's credits for it are deleted. Orders, calls and posts carry on.",
      confirmLabel: 'Delete project',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteProject({ path: params });
    showToast('Project deleted.');
    goBack();
    removeCachedProject(project.id);
    await invalidateProjects();
  }

  return [
    {
      label: 'Edit project',
      icon: 'create-outline',
      onPress: () => navigation.navigate('ProjectEditor', params),
    },
    {
      label: 'Team and posts',
      description: 'The page that others see when the project is public.',
      icon: 'people-outline',
      onPress: () => navigation.navigate('ProjectPage', params),
    },
    {
      label: 'Import a script',
      icon: 'document-text-outline',
      onPress: () => navigation.navigate('ScreenplayImport', params),
    },
    {
      label: 'Delete project',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => void confirmAndDelete().catch(showErrorToast),
    },
  ];
}

type ListParts = { cover: ReactNode; onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void };

type ProjectLayoutProps = {
  project: Project;
  menuActions: SheetAction[];
  footer?: ReactNode;
  /** Returns a list that starts with `cover`. */
  children: (parts: ListParts) => ReactNode;
};

/** A screen whose header floats over the project's cover, and becomes solid once the cover has scrolled away. */
export function ProjectLayout({ project, menuActions, footer, children }: ProjectLayoutProps) {
  const { top } = useSafeAreaInsets();
  const [isOverPhoto, setIsOverPhoto] = useState(true);
  return (
    <Screen header="none" footer={footer}>
      {children({
        cover: <ProjectCover project={project} height={COVER_HEIGHT + top} isHero />,
        onScroll: ({ nativeEvent }) =>
          setIsOverPhoto(nativeEvent.contentOffset.y < (COVER_HEIGHT - PHOTO_HEADER_HEIGHT) / 2),
      })}
      <PhotoHeader title={project.title} isOverPhoto={isOverPhoto}>
        <IconButton
          icon="ellipsis-horizontal"
          accessibilityLabel="Project options"
          onPress={() => showActionSheet({ actions: menuActions })}
        />
      </PhotoHeader>
    </Screen>
  );
}
