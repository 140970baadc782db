import { writeDemoRoads } from '../../dev/demo/city/roadData';
import { createLogger } from '../../server/http/logger';
import { startRouter } from '../../server/routing/startRouter';

export async function startDemoRouter() {
  return startRouter({
    roadData: await writeDemoRoads('.cache'),
    cacheDir: '.cache',
    log: createLogger('error'),
  });
}
