import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import type {
  Charge,
  PaymentGateway,
} from '../../server/payments/PaymentGateway';

export interface ProviderUnderTest {
  gateway: PaymentGateway;
  /** Where the hosted page should end. */
  returnUrl: string;
  /** Fills in the hosted page as a driver would, and returns the address that it went on to. */
  submitCard(pageUrl: string, cardNumber: string): Promise<string>;
  /** The money really taken, oldest first. */
  charges(): { amountCents: number; currency: string }[];
  /** While on, the provider acts on a charge and never answers. */
  loseReplies(isOn: boolean): void;
  close(): Promise<void>;
}

const APPROVING_CARD = '4242424242424242';
const DECLINING_CARD = '4000000000000002';
const { signal } = new AbortController();

/** Declares the tests that every PaymentGateway must pass. `start` runs before each. */
export function testPaymentGateway(start: () => Promise<ProviderUnderTest>) {
  let provider: ProviderUnderTest;
  let gateway: PaymentGateway;
  let customerId: string;

  beforeEach(async () => {
    provider = await start();
    gateway = provider.gateway;
    customerId = randomUUID();
    return () => provider.close();
  });

  const listMethods = () => gateway.listMethods(customerId, signal);

  async function saveCard(cardNumber = APPROVING_CARD) {
    const { returnUrl } = provider;
    const page = await gateway.setupMethod({ customerId, returnUrl }, signal);
    return provider.submitCard(page, cardNumber);
  }

  async function prepareCharge(cardNumber?: string): Promise<Charge> {
    await saveCard(cardNumber);
    const [{ providerRef }] = await listMethods();
    const ids = { attemptId: randomUUID(), sessionId: randomUUID() };
    return {
      ...ids,
      customerId,
      providerRef,
      amountCents: 900,
      currency: 'USD',
    };
  }

  async function prepareRefund(amountCents: number) {
    const { providerTxnId } = await gateway.charge(
      await prepareCharge(),
      signal,
    );
    return {
      refundId: randomUUID(),
      providerTxnId,
      amountCents,
      currency: 'USD',
    };
  }

  test('the hosted page ends at the return address', async () => {
    const [destination] = (await saveCard()).split('?');
    expect(destination).toBe(provider.returnUrl);
  });

  test('lists cards oldest first, by their last four digits', async () => {
    await saveCard(APPROVING_CARD);
    await saveCard(DECLINING_CARD);
    expect(await listMethods()).toMatchObject([
      { label: expect.stringMatching(/^\D+4242$/) },
      { label: expect.stringMatching(/^\D+0002$/) },
    ]);
  });

  test('lists nothing for a customer that it has never seen', async () => {
    await saveCard();
    expect(await gateway.listMethods(randomUUID(), signal)).toEqual([]);
  });

  test('removes a card, however often it is asked to', async () => {
    const { providerRef } = await prepareCharge();
    await gateway.removeMethod(providerRef, signal);
    await gateway.removeMethod(providerRef, signal);
    expect(await listMethods()).toEqual([]);
  });

  test('an approved charge takes exactly its amount', async () => {
    const outcome = await gateway.charge(await prepareCharge(), signal);
    expect(outcome).toEqual({
      status: 'approved',
      providerTxnId: expect.any(String),
    });
    expect(provider.charges()).toMatchObject([
      { amountCents: 900, currency: 'USD' },
    ]);
  });

  test('a charge sent again reports the first and takes no more', async () => {
    const charge = await prepareCharge();
    const first = await gateway.charge(charge, signal);
    expect(await gateway.charge(charge, signal)).toEqual(first);
    expect(provider.charges()).toHaveLength(1);
  });

  test('copies of a charge that race take money once', async () => {
    const charge = await prepareCharge();
    await Promise.all([1, 2, 3].map(() => gateway.charge(charge, signal)));
    expect(provider.charges()).toHaveLength(1);
  });

  test('a paid charge stays approved after its card is removed', async () => {
    const charge = await prepareCharge();
    const first = await gateway.charge(charge, signal);
    await gateway.removeMethod(charge.providerRef, signal);
    expect(await gateway.charge(charge, signal)).toEqual(first);
  });

  test('a declined id takes no money, even on a good card', async () => {
    const charge = await prepareCharge(DECLINING_CARD);
    const first = await gateway.charge(charge, signal);
    await saveCard(APPROVING_CARD);
    const [, { providerRef }] = await listMethods();
    const second = await gateway.charge({ ...charge, providerRef }, signal);
    expect([first.status, second.status]).toEqual(['declined', 'declined']);
    expect(provider.charges()).toEqual([]);
  });

  test('declines a card that was removed', async () => {
    const charge = await prepareCharge();
    await gateway.removeMethod(charge.providerRef, signal);
    expect((await gateway.charge(charge, signal)).status).toBe('declined');
  });

  test("declines another customer's card", async () => {
    const charge = { ...(await prepareCharge()), customerId: randomUUID() };
    expect((await gateway.charge(charge, signal)).status).toBe('declined');
  });

  test.each([APPROVING_CARD, DECLINING_CARD])(
    'a look-up agrees with the charge of card %s',
    async cardNumber => {
      const charge = await prepareCharge(cardNumber);
      const outcome = await gateway.charge(charge, signal);
      expect(await gateway.findCharge(charge.attemptId, signal)).toEqual(
        outcome,
      );
    },
  );

  test('a look-up is null for an attempt that never arrived', async () => {
    expect(await gateway.findCharge(randomUUID(), signal)).toBeNull();
  });

  test('a charge whose reply is lost is unknown until a look-up', async () => {
    const charge = await prepareCharge();
    const deadline = new AbortController();
    provider.loseReplies(true);
    const outcome = gateway
      .charge(charge, deadline.signal)
      .catch(() => ({ status: 'unknown' }));
    await expect
      .poll(() => provider.charges(), { timeout: 20_000 })
      .toHaveLength(1);
    deadline.abort();
    expect(await outcome).toEqual({ status: 'unknown' });
    provider.loseReplies(false);
    const found = await gateway.findCharge(charge.attemptId, signal);
    expect(found?.status).toBe('approved');
  });

  test('a full refund sent again is still approved', async () => {
    const refund = await prepareRefund(900);
    const first = await gateway.refund(refund, signal);
    expect(first.status).toBe('approved');
    expect(await gateway.refund(refund, signal)).toEqual(first);
  });

  test('a partial refund sent again leaves the rest refundable', async () => {
    const refund = await prepareRefund(300);
    await gateway.refund(refund, signal);
    await gateway.refund(refund, signal);
    const rest = { ...refund, refundId: randomUUID(), amountCents: 600 };
    expect((await gateway.refund(rest, signal)).status).toBe('approved');
  });

  test('declines a refund of more than is left', async () => {
    const refund = await prepareRefund(600);
    await gateway.refund(refund, signal);
    const another = { ...refund, refundId: randomUUID() };
    expect((await gateway.refund(another, signal)).status).toBe('declined');
  });
}
