import { checkPrerequisites, SERVER_PROGRAMS } from '@/dev/scripts/support/prerequisites';
import { buildPreview } from '@/dev/scripts/support/preview';
import { buildServer } from '@/dev/scripts/support/server';
import { EMPTY_SNAPSHOT, prepareSnapshot } from '@/dev/scripts/support/snapshots';

export default async function prepareTestRun() {
  await checkPrerequisites(SERVER_PROGRAMS);
  await Promise.all([buildServer().then(() => prepareSnapshot(EMPTY_SNAPSHOT)), buildPreview()]);
}
