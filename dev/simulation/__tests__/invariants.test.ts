import { expect, it } from 'vitest';
import { findBreaches } from '../invariants';

const money = { sessionId: 'stay', currency: 'USD' };
const charge = { ...money, paymentId: 'payment', amountCents: 550 };
const invoice = {
  ...money,
  garageId: 'garage',
  number: 'LL1-000001',
  totalCents: 550,
  providerTxnId: 'payment',
};
const ask = {
  direction: 'exit',
  by: 'driver',
  sentAt: 0,
  answeredAt: 90,
  outcome: 'ok',
};
const lift = { direction: 'exit', at: 80, wasCharged: true };
const diary = {
  sessionId: 'stay',
  agreedTotals: [550],
  asks: [ask],
  lifts: [lift],
};
const pulse = { commandId: 'command', controllerId: 'relay' };
const sound = {
  diaries: [diary],
  charges: [charge],
  invoices: [invoice],
  sessions: [{ id: 'stay', status: 'paid' }],
  commands: [{ id: 'command', controllerId: 'relay', status: 'acked' }],
  pulses: [pulse],
  crashes: [],
  serverErrors: ['Connection terminated unexpectedly'],
};

const seen = change => ({ diaries: [{ ...diary, ...change }] });
const brokenBy = change => Object.keys(findBreaches({ ...sound, ...change }));
const unpaidLift = { lifts: [{ ...lift, wasCharged: false }] };

it.each([
  ['an ordinary stay', {}],
  [
    'an operator’s opening',
    seen({ ...unpaidLift, asks: [{ ...ask, by: 'operator' }] }),
  ],
  ['an operator’s bill', seen({ agreedTotals: [], operatorChose: 'charge' })],
])('accepts %s', (_, change) => {
  expect(brokenBy(change)).toEqual([]);
});

it.each([
  ['a second charge', { charges: [charge, charge] }, 'at most one charge'],
  ['a charge with no invoice', { invoices: [] }, 'equals its invoice'],
  [
    'an invoice for another total',
    { invoices: [{ ...invoice, totalCents: 1 }] },
    'equals its invoice',
  ],
  ['an invoice that nobody paid', { charges: [] }, 'was charged'],
  ['a total that was not shown', seen({ agreedTotals: [500] }), 'shown'],
  [
    'a skipped number',
    { invoices: [{ ...invoice, number: 'LL1-000002' }] },
    'gaps',
  ],
  ['an exit before the charge', seen(unpaidLift), 'unpaid'],
  ['two lifts for one call', seen({ lifts: [lift, lift] }), 'asking'],
  [
    'a lift long after its call',
    seen({ lifts: [{ ...lift, at: 60_000 }] }),
    'asking',
  ],
  [
    'a lift for a refused call',
    seen({ asks: [{ ...ask, outcome: 'payment_timeout' }] }),
    'asking',
  ],
  ['a replayed command', { pulses: [pulse, pulse] }, 'counts agree'],
  ['a pulse with no command', { commands: [] }, 'counts agree'],
  ['an acknowledgement with no pulse', { pulses: [] }, 'counts agree'],
  ['a trapped driver', seen({ stuckBecause: 'time ran out' }), 'gets out'],
  [
    'a stay left open',
    { sessions: [{ id: 'stay', status: 'active' }] },
    'ends paid',
  ],
  ['a crash', { crashes: ['out of memory'] }, 'ends by itself'],
  ['a 500 of our own making', { serverErrors: ['no result'] }, '500'],
])('catches %s', (_, change, invariant) => {
  expect(brokenBy(change)).toEqual([expect.stringContaining(invariant)]);
});
