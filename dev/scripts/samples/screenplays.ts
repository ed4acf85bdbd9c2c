import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createProject, importScreenplay } from '@/lib/api/generated/sdk.gen';
import type { ProjectBreakdown } from '@/lib/api/generated/types.gen';

import type { ApiUser } from '../support/api-user';
import { createUser } from '../support/registration';
import type { SampleSuite } from '../support/samples';

/** Each scene as "LOCATION / TIME / CHARACTERS", by file name without its extension. Null for a file without scenes. */
const EXPECTED_SCENES: Record<string, string[] | null> = {
  'Brick-and-Steel': [
    "BRICK'S PATIO / DAY / STEEL, BRICK",
    'TRAILER HOME / DAY / JACK, DAN',
    "BRICK'S POOL / DAY / STEEL",
    'WOODEN SHACK / DAY / COGNITO, STEEL',
    'GARAGE / DAY / BRICK, STEEL',
    'PALATIAL MANSION / DAY / MINION, HANDSOME MAN',
  ],
  boneyard: ['PALATIAL MANSION / DAY / '],
  'dual-dialogue': null,
  'extended-characters': null,
  notes: null,
  'scene-numbers': [
    'THE FIRST PLACE / DAY / ',
    'THE SECOND PLACE / NIGHT / ',
    'A THIRD PLACE / DAY / ',
    'A FOURTH PLACE / DAY / ',
    'A FIFTH PLACE / DAY / ',
  ],
  'utf-8-bom': ['SOMEWHERE / DAY / GUY, GURL'],
};

async function importFile({ client }: ApiUser, filePath: string): Promise<ProjectBreakdown> {
  const { data: project } = await createProject({ client, body: { title: 'Sample' } });
  const file = new File([readFileSync(filePath)], path.basename(filePath));
  return (await importScreenplay({ client, path: { projectId: project.id }, body: { file } })).data;
}

async function checkScreenplay(user: ApiUser, filePath: string): Promise<void> {
  const expectedScenes = EXPECTED_SCENES[path.parse(filePath).name];
  if (expectedScenes === null) return assert.rejects(importFile(user, filePath), /no_scenes/);
  const { scenes, characterNames } = await importFile(user, filePath);
  assert.deepEqual(
    scenes.map((scene) => `${scene.locationName} / ${scene.timeOfDay} / ${scene.characterNames.join(', ')}`),
    expectedScenes,
  );
  assert.deepEqual(characterNames, [...new Set(scenes.flatMap((scene) => scene.characterNames))]);
}

const suite: SampleSuite = {
  subdirectory: 'screenplays',
  async createCases(directory, apiUrl) {
    const user = await createUser(apiUrl);
    return readdirSync(directory)
      .filter((name) => path.parse(name).name in EXPECTED_SCENES)
      .map((name) => ({ name, run: () => checkScreenplay(user, path.join(directory, name)) }));
  },
};

export default suite;
