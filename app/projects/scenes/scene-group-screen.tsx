import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { useGoBack } from '@/components/ui/screen-header';
import { SectionHeader } from '@/components/ui/section';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { formatScriptName, getShootDates } from '../project-labels';
import { invalidateProjects, type OwnProject } from '../project-queries';
import { OwnProjectView } from '../project-query-view';
import { LocationSuggestions } from './location-suggestions';
import { BookingRow } from './scene-group-card';
import { groupScenes, listGroupBookings, type SceneGroup } from './scene-groups';

function SceneGroupContent({ project, group }: { project: OwnProject; group: SceneGroup }) {
  const navigation = useAppNavigation();
  const projectId = project.id;
  const breakdownName = group.locationName;
  return (
    <Screen title={group.title} subtitle={project.title}>
      <ScrollBody onRefresh={invalidateProjects}>
        {listGroupBookings(project, group).map((order) => (
          <Card key={order.id}>
            <BookingRow order={order} />
          </Card>
        ))}
        <SectionHeader title="Scenes" />
        <Card isPadded={false}>
          {group.scenes.map(({ id, number, heading, characterNames }) => (
            <ListRow
              key={id}
              title={`${number}. ${heading}`}
              subtitle={characterNames.map(formatScriptName).join(', ') || 'No dialogue'}
              onPress={() => navigation.navigate('SceneEditor', { projectId, sceneId: id })}
            />
          ))}
        </Card>
        <SectionHeader title="Suggested locations" />
        <LocationSuggestions project={project} group={group} />
        <Button
          label="Search all locations"
          icon="search"
          variant="secondary"
          size="medium"
          onPress={() =>
            navigation.push('LocationSearch', {
              ...getShootDates(project),
              linkedProjectId: projectId,
              breakdownName,
            })
          }
        />
        <Button
          label="Use a booking I already have"
          variant="ghost"
          size="medium"
          onPress={() => navigation.push('AttachmentPicker', { projectId, itemType: 'order', breakdownName })}
        />
      </ScrollBody>
    </Screen>
  );
}

export function SceneGroupScreen({ route }: ScreenProps<'SceneGroup'>) {
  const { projectId, locationName } = route.params;
  const goBack = useGoBack();
  return (
    <OwnProjectView projectId={projectId}>
      {(project) => {
        const groups = groupScenes(project.workspace.breakdown.scenes);
        const group = groups.find((candidate) => candidate.locationName === locationName);
        if (group) return <SceneGroupContent project={project} group={group} />;
        return (
          <Screen title={locationName}>
            <EmptyState
              icon="film-outline"
              title="No scenes are left here"
              action={{ label: 'Back to all scenes', onPress: goBack }}
            />
          </Screen>
        );
      }}
    </OwnProjectView>
  );
}
