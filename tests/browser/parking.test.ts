import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createScratchDatabase } from '../../dev/database';
import { actorsAt, APPROVED_CARD, PASSWORD } from '../support/client';
import { phoneIn } from './phone';
import { useBrowser } from './useBrowser';

const openPage = useBrowser();

/** Starts what `npm run dev` starts, and returns the preview's address. */
async function startDev() {
  const database = await createScratchDatabase();
  const dev = spawn('node', ['--import=tsx', 'dev/withPreview.ts'], {
    env: { ...process.env, DATABASE_URL: database.url, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(dev, 'exit');
  onTestFinished(async () => {
    dev.kill('SIGINT');
    await exited;
    await database.drop();
  });
  let output = '';
  dev.stdout.on('data', chunk => (output += chunk));
  return vi.waitUntil(() => /App preview +(\S+)/.exec(output)?.[1], 120_000);
}

test(
  'a new driver registers, parks, pays and gets a receipt',
  { timeout: 300_000 },
  async () => {
    const url = await startDev();
    const server = actorsAt(new URL(url).origin);
    const garage = await server.newGarage();
    const page = await openPage(url, { width: 900, height: 900 });
    const phone = phoneIn(page.frames()[1]);
    const controls = page.locator('aside');
    await controls.getByLabel('Garage').selectOption(garage.name);

    await phone.tap('Create an account');
    await phone.fill({
      'Full name': 'Ana Silva',
      Email: 'ana@example.com',
      Phone: '(312) 555-0111',
      Password: PASSWORD,
    });
    await phone.tap('Register');
    await phone.inspect('1-garages', 'Open now');

    await phone.openTab('Scan');
    await phone.inspect('2-scan', 'Point at the code');
    await controls.getByText('Show the code of North entry').click();
    await phone.inspect('3-no-vehicle', 'Add a vehicle to check in');
    await phone.tap('Add a vehicle');
    await phone.fill({ Plate: 'ab 12-345', Region: 'Illinois' });
    await phone.tap('Save');
    await phone.tap('Continue');
    await phone.tap('Add a card');
    await phone.saveCard(APPROVED_CARD);
    await phone.inspect('4-confirm', 'Visa •••• 4242');
    await phone.tap('Open the gate');
    await phone.inspect('5-parked', /^0:00:\d\d$/);

    await controls.getByText('Move the clock on 95 min').click();
    await phone.openTab('Scan');
    await phone.inspect('6-scan-to-exit', /^1:3\d:\d\d$/);
    await controls.getByText('Show the code of North exit').click();
    await phone.inspect('7-summary', 'Payment summary');
    await phone.tap('Pay $9.90 and leave');
    await phone.inspect('8-receipt', 'View, save or share PDF');

    expect(await server.charges()).toEqual([
      { amountCents: 990, currency: 'USD' },
    ]);
    expect(await garage.exit.openings()).toBe(1);
  },
);
