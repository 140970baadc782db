import { randomUUID } from 'node:crypto';
import { ApiError, findRecord } from './hyperswitchErrors';

export const APPROVING_CARD = '4242424242424242';
const DECLINING_CARD = '4000000000000002';

interface Card {
  id: string;
  customerId: string;
  cardNumber: string;
  savedAt: number;
}

/** The simulated Hyperswitch's customers and their saved cards. */
export class Vault {
  private readonly links = new Map<
    string,
    { customerId: string; returnUrl: string }
  >();
  private readonly cards = new Map<string, Card>();
  private readonly cardsByCustomer = new Map<string, Set<Card>>();
  private lastSavedAt = 0;

  /** Returns the id of a link that saves one card. */
  createLink(customerId: string, returnUrl: string): string {
    if (!this.cardsByCustomer.has(customerId)) {
      this.cardsByCustomer.set(customerId, new Set());
    }
    const linkId = `pay_${randomUUID()}`;
    this.links.set(linkId, { customerId, returnUrl });
    return linkId;
  }

  /** Returns where the hosted page goes next. */
  save(linkId: string, cardNumber: string): string {
    const { customerId, returnUrl } = findRecord(this.links, linkId);
    if (![APPROVING_CARD, DECLINING_CARD].includes(cardNumber)) {
      throw new ApiError(400, 'CE_04', 'The card data is invalid');
    }
    // Cards saved within one millisecond still need an order.
    this.lastSavedAt = Math.max(Date.now(), this.lastSavedAt + 1);
    const id = `pm_${randomUUID()}`;
    const card = { id, customerId, cardNumber, savedAt: this.lastSavedAt };
    this.cards.set(id, card);
    findRecord(this.cardsByCustomer, customerId).add(card);
    this.links.delete(linkId);

    const destination = new URL(returnUrl);
    destination.searchParams.set('payment_id', linkId);
    destination.searchParams.set('status', 'succeeded');
    return destination.href;
  }

  /** Newest first, since Hyperswitch promises no order. */
  list(customerId: string): object {
    const cards = [...findRecord(this.cardsByCustomer, customerId)].reverse();
    return {
      customer_payment_methods: cards.map(card => ({
        payment_token: `token_${randomUUID()}`,
        payment_method_id: card.id,
        customer_id: customerId,
        payment_method: 'card',
        requires_cvv: true,
        default_payment_method_set: false,
        created: new Date(card.savedAt).toISOString(),
        card: {
          card_network: 'Visa',
          last4_digits: card.cardNumber.slice(-4),
          saved_to_locker: true,
        },
      })),
    };
  }

  remove(cardId: string): object {
    const card = findRecord(this.cards, cardId);
    this.cards.delete(cardId);
    findRecord(this.cardsByCustomer, card.customerId).delete(card);
    return { payment_method_id: cardId, deleted: true };
  }

  approves(cardId: string, customerId: string): boolean {
    const card = findRecord(this.cards, cardId);
    if (card.customerId !== customerId) {
      throw new ApiError(400, 'IR_16', "The card is not this customer's");
    }
    return card.cardNumber === APPROVING_CARD;
  }
}
