import { runScript, waitForSuccess } from './support/processes';
import { printServerSummary, startSeededServer } from './support/seeded-server';

runScript(async () => {
  const server = await startSeededServer();
  printServerSummary(server);
  await waitForSuccess(server.process);
});
