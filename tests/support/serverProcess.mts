// The test server in a process of its own, for Jest, which cannot load it. It stops when its parent lets go.
import { startDemoRouter } from './demoRouter';
import { startTestServer } from './testServer';

const { hasDemoRoads, ...parts } = JSON.parse(process.argv[2]);
const server = await startTestServer({
  ...parts,
  ...(hasDemoRoads && { router: await startDemoRouter() }),
});
process.send(server.url);
process.once('disconnect', () => server.stop().then(() => process.exit()));
