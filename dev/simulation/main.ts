import { parseArgs } from 'node:util';
import { z } from 'zod';
import { findBreaches } from './invariants';
import { describeResult } from './report';
import { simulate } from './simulate';

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    stays: { type: 'string', default: '1000' },
    garages: { type: 'string', default: '5' },
  },
});
const count = z.coerce.number().int().min(1);
const { data: plan } = z
  .object({ seed: count, stays: count, garages: count })
  .safeParse(values);
if (!plan) {
  console.error(
    '--seed, --stays and --garages each take a whole number above zero.',
  );
  process.exit(1);
}

console.log(
  `Simulating ${plan.stays} stays in ${plan.garages} garages, with seed ${plan.seed}.\n`,
);
const result = await simulate(plan);
const breaches = findBreaches(result.evidence);
console.log(describeResult(result, breaches));
process.exitCode = Object.keys(breaches).length > 0 ? 1 : 0;
