import { readPortSetting } from './support/ports';
import { createPreviewUrl } from './support/preview';
import { runCommand, runScript, waitForSuccess } from './support/processes';
import { DEV_HOST, getPublicHost, printServerSummary, startSeededServer } from './support/seeded-server';

runScript(async () => {
  const metroPort = await readPortSetting('METRO_PORT', 8081, DEV_HOST);
  const server = await startSeededServer();

  printServerSummary(server);
  const phoneUrl = `http://${getPublicHost()}:${metroPort}`;
  console.log(`Phone    ${phoneUrl} in a development build (npm run ios, npm run android)`);
  console.log(`Preview  ${createPreviewUrl(`http://localhost:${metroPort}`, '/index.html', server)}\n`);

  await Promise.race([
    waitForSuccess(server.process),
    runCommand('expo', ['start', '--dev-client', '--port', String(metroPort)], {
      env: { EXPO_PUBLIC_FOLDER: 'dev/public' },
    }),
  ]);
});
