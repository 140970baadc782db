import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import { pino } from 'pino';
import { beforeEach, describe, expect, test } from 'vitest';
import { startHyperswitch } from '../../../../dev/simulators/hyperswitch';
import { APPROVING_CARD } from '../../../../dev/simulators/hyperswitchVault';
import { submitCardForm } from '../../../../tests/contracts/submitCardForm';
import { createHyperswitchGateway } from '../createHyperswitchGateway';
import { HyperswitchError } from '../HyperswitchApi';

const { signal } = new AbortController();
let hyperswitch, gateway, attempt, logLines;

beforeEach(async () => {
  hyperswitch = await startHyperswitch();
  logLines = [];
  gateway = createGateway();
  const customerId = randomUUID();
  const setup = { customerId, returnUrl: 'https://liftlane.test/' };
  await submitCardForm(
    await gateway.setupMethod(setup, signal),
    APPROVING_CARD,
  );
  const [{ providerRef }] = await gateway.listMethods(customerId, signal);
  attempt = {
    attemptId: randomUUID(),
    sessionId: randomUUID(),
    customerId,
    providerRef,
    amountCents: 900,
    currency: 'EUR',
  };
  return hyperswitch.close;
});

function createGateway(overrides = {}) {
  return createHyperswitchGateway({
    ...hyperswitch,
    minimumCharges: { EUR: 50 },
    log: pino({}, { write: line => logLines.push(JSON.parse(line)) }),
    ...overrides,
  });
}

function inject(faults) {
  hyperswitch.pickFault = operation => faults[operation];
}

const charge = async () => (await gateway.charge(attempt, signal)).status;
const lookUp = async () =>
  (await gateway.findCharge(attempt.attemptId, signal))?.status;

test('files a charge under our attempt, customer and session', async () => {
  await charge();
  const { attemptId: paymentId, customerId, sessionId } = attempt;
  expect(hyperswitch.ledger.charges).toMatchObject([
    { paymentId, customerId, sessionId },
  ]);
});

test('has a minimum charge only where one is set', () => {
  expect(['EUR', 'JPY'].map(gateway.minimumChargeCents)).toEqual([50, 0]);
});

describe('a payment', () => {
  test.each([
    ['succeeded', 'approved'],
    ['failed', 'declined'],
    ['cancelled', 'declined'],
    ['cancelled_post_capture', 'declined'],
    ['expired', 'declined'],
    ['processing', 'unknown'],
    ['partially_captured_and_processing', 'unknown'],
  ])('in %s is %s', async (status, outcome) => {
    inject({ charge: { status } });
    expect(await charge()).toBe(outcome);
  });

  test.each([
    ['partially_captured', 'approved'],
    ['partially_captured_and_capturable', 'approved'],
    ['requires_merchant_action', 'unknown'],
    ['conflicted', 'unknown'],
    ['review', 'unknown'],
    ['a_future_status', 'unknown'],
  ])('in %s is %s, with a warning', async (status, outcome) => {
    inject({ charge: { status } });
    expect(await charge()).toBe(outcome);
    expect(logLines).toMatchObject([{ id: attempt.attemptId, status }]);
  });

  test.each([
    'requires_customer_action',
    'requires_payment_method',
    'requires_confirmation',
    'requires_capture',
    'partially_authorized_and_requires_capture',
  ])('in %s is declined only once it is cancelled', async status => {
    inject({ charge: { status }, cancel: 'error_before_work' });
    await expect(charge()).rejects.toThrow('500');
    inject({});
    expect(await lookUp()).toBe('declined');
  });

  test('that asks for 3-D Secure is declined within the same call', async () => {
    inject({ charge: { status: 'requires_customer_action' } });
    expect(await charge()).toBe('declined');
  });

  test('that was processing is approved once the processor is done', async () => {
    inject({ charge: 'processing' });
    await charge();
    hyperswitch.processingMs = 0;
    expect(await lookUp()).toBe('approved');
  });
});

describe('a refund', () => {
  let request;
  const refund = async () => (await gateway.refund(request, signal)).status;

  beforeEach(async () => {
    const { providerTxnId } = await gateway.charge(attempt, signal);
    request = {
      refundId: randomUUID(),
      providerTxnId,
      amountCents: 300,
      currency: 'EUR',
    };
  });

  test.each([
    ['succeeded', 'approved'],
    ['failed', 'declined'],
    ['pending', 'unknown'],
    ['review', 'unknown'],
  ])('in %s is %s', async (status, outcome) => {
    inject({ refund: { status } });
    expect(await refund()).toBe(outcome);
  });

  test('that was pending is settled by sending it again', async () => {
    inject({ refund: 'processing' });
    await refund();
    hyperswitch.processingMs = 0;
    expect(await refund()).toBe('approved');
    expect(hyperswitch.ledger.refunds).toMatchObject([{ amountCents: 300 }]);
  });
});

describe('errors', () => {
  test('a duplicate id is no decline, even if the look-up fails', async () => {
    await charge();
    inject({ findCharge: 'error_before_work' });
    await expect(charge()).rejects.toThrow('500');
  });

  test('a 500 after the money moved is approved', async () => {
    inject({ charge: 'error_after_work' });
    expect(await charge()).toBe('approved');
  });

  test.each(['error_before_work', 'never_arrives', 'lose_reply'])(
    'after %s, sending the charge again takes the money once',
    async fault => {
      hyperswitch.silenceMs = 0;
      inject({ charge: fault });
      await expect(charge()).rejects.toThrow();
      inject({});
      expect(await charge()).toBe('approved');
      expect(hyperswitch.ledger.charges).toHaveLength(1);
    },
  );

  test.each([
    [400, 'HE_01'],
    [422, 'HE_00'],
    [401, 'IR_01'],
    [400, undefined],
  ])('a %i with the code %s is no refusal', (httpStatus, code) => {
    expect(new HyperswitchError(httpStatus, code).isRefusal).toBe(false);
  });

  test('a 404 from a wrong address does not mean "never seen"', async () => {
    gateway = createGateway({ baseUrl: `${hyperswitch.baseUrl}/wrong` });
    await expect(lookUp()).rejects.toThrow('404');
  });

  test('a refused API key is not in the error', async () => {
    gateway = createGateway({ apiKey: 'revoked-secret' });
    const error = inspect(await charge().catch(reason => reason));
    expect(error).toContain('401');
    expect(error).not.toContain('revoked-secret');
  });

  test('a malformed API key is refused before it is used', () => {
    expect(() => createGateway({ apiKey: 'two\nlines' })).toThrow('API key');
  });
});
