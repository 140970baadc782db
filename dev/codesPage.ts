import QRCode from 'qrcode';
import type { Server } from '../server/buildServer';
import type { Database } from '../server/database/connect';
import { payloadOf } from '../server/gates/gateCode';
import { HTML, webPage } from '../server/http/webPage';
import type { GateCode } from './standIns/gateCode';

/** Every gate's code: as data for the preview, and as a page to point a real camera at. */
export function codeRoutes({ api, context }: Server): void {
  api.get('/dev/gates', async () => ({ items: await listCodes(context.db) }));

  api.get('/dev/codes', async (_request, reply) => {
    const sections = await Promise.all(
      (await listCodes(context.db)).map(drawCode),
    );
    return reply.type(HTML).send(webPage('Gate codes', sections.join('')));
  });
}

async function listCodes(db: Database): Promise<GateCode[]> {
  const gates = await db
    .selectFrom('gates')
    .innerJoin('garages', 'garages.id', 'garageId')
    .selectAll('gates')
    .select('garages.name as garageName')
    .orderBy('garages.seq')
    .orderBy('gates.seq')
    .execute();
  return gates.map(gate => ({
    garageName: gate.garageName,
    gateName: gate.name,
    controllerId: gate.controllerId,
    payload: payloadOf(gate),
  }));
}

// One at a time, so that a camera never sees two.
async function drawCode({
  garageName,
  gateName,
  payload,
}: GateCode): Promise<string> {
  const title = `${garageName}: ${gateName}`.replace(
    /[&<>]/g,
    character => `&#${character.charCodeAt(0)};`,
  );
  return `<details name="code"><summary>${title}</summary>${await QRCode.toString(payload, { type: 'svg' })}</details>`;
}
