import type { OrderStatus, OrderSummary, ProjectScene, SceneSetting } from '@/lib/api/generated';

import type { OwnProject } from '../project-queries';

const SETTING_PREFIXES: Record<SceneSetting, string> = {
  interior: 'INT.',
  exterior: 'EXT.',
  interior_exterior: 'INT./EXT.',
};
const INACTIVE_STATUSES: OrderStatus[] = ['cancelled', 'declined', 'refunded'];
const NIGHT_PATTERN = /NIGHT|EVENING|DUSK/;
const DAY_PATTERN = /\bDAY|MORNING|NOON|DAWN|SUNRISE|SUNSET/;

export type NumberedScene = ProjectScene & { number: number };

export type SceneGroup = {
  locationName: string;
  /** "INT. WAREHOUSE". */
  title: string;
  scenes: NumberedScene[];
  characterNames: string[];
  hasDayScene: boolean;
  hasNightScene: boolean;
};

function buildGroup(locationName: string, scenes: NumberedScene[]): SceneGroup {
  const [firstSetting, secondSetting] = new Set(scenes.flatMap((scene) => scene.setting ?? []));
  const setting = secondSetting ? 'interior_exterior' : firstSetting;
  return {
    locationName,
    title: setting ? `${SETTING_PREFIXES[setting]} ${locationName}` : locationName,
    scenes,
    characterNames: [...new Set(scenes.flatMap((scene) => scene.characterNames))],
    hasDayScene: scenes.some((scene) => DAY_PATTERN.test(scene.timeOfDay ?? '')),
    hasNightScene: scenes.some((scene) => NIGHT_PATTERN.test(scene.timeOfDay ?? '')),
  };
}

/** Groups scenes by location name, in order of first appearance. Scenes are numbered from 1. */
export function groupScenes(scenes: ProjectScene[]): SceneGroup[] {
  const scenesByLocation = new Map<string, NumberedScene[]>();
  scenes.forEach((scene, index) => {
    const earlierScenes = scenesByLocation.get(scene.locationName) ?? [];
    scenesByLocation.set(scene.locationName, [...earlierScenes, { ...scene, number: index + 1 }]);
  });
  return [...scenesByLocation].map(([locationName, groupedScenes]) =>
    buildGroup(locationName, groupedScenes),
  );
}

export function isActiveOrder({ status }: OrderSummary): boolean {
  return !INACTIVE_STATUSES.includes(status);
}

export function listGroupBookings({ workspace }: OwnProject, group: SceneGroup): OrderSummary[] {
  const links = workspace.orders.filter((link) => link.locationName === group.locationName);
  return links.map((link) => link.order).filter(isActiveOrder);
}
