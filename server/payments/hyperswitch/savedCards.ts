import { z } from 'zod';
import type { PaymentGateway } from '../PaymentGateway';
import { nullIfMissing, type HyperswitchApi } from './HyperswitchApi';

const linkSchema = z.object({ payment_link: z.object({ link: z.url() }) });

const cardSchema = z.object({
  card_network: z.string().nullish(),
  scheme: z.string().nullish(),
  last4_digits: z.string().nullish(),
});

const methodListSchema = z.object({
  customer_payment_methods: z.array(
    z.object({
      payment_method_id: z.string(),
      created: z.coerce.date().default(new Date(0)),
      card: cardSchema.nullish(),
    }),
  ),
});

const NETWORK_NAMES: Record<string, string> = {
  AmericanExpress: 'American Express',
  CartesBancaires: 'Cartes Bancaires',
  DinersClub: 'Diners Club',
};

export function savedCards(
  api: HyperswitchApi,
  { profileId, currency }: { profileId: string; currency: string },
): Pick<PaymentGateway, 'setupMethod' | 'listMethods' | 'removeMethod'> {
  return {
    async setupMethod({ customerId, returnUrl }, signal) {
      const body = {
        amount: 0,
        currency,
        profile_id: profileId,
        // Hyperswitch creates a customer that it has not seen.
        customer: { id: customerId },
        payment_type: 'setup_mandate',
        setup_future_usage: 'off_session',
        // The bank gets its challenge now, because it cannot have one at the gate.
        authentication_type: 'three_ds',
        allowed_payment_method_types: ['credit', 'debit'],
        payment_link: true,
        payment_link_config: {
          is_setup_mandate_flow: true,
          redirect_delay_seconds: 1,
        },
        return_url: returnUrl,
      };
      const request = { method: 'POST', path: '/payments', body } as const;
      const payment = await api.send(request, linkSchema, signal);
      return payment.payment_link.link;
    },

    async listMethods(customerId, signal) {
      const path = `/customers/${customerId}/payment_methods`;
      const list = await api
        .send({ method: 'GET', path }, methodListSchema, signal)
        .catch(nullIfMissing);
      return (list?.customer_payment_methods ?? [])
        .toSorted((a, b) => a.created.getTime() - b.created.getTime())
        .map(method => ({
          providerRef: method.payment_method_id,
          label: cardLabel(method.card ?? {}),
        }));
    },

    async removeMethod(providerRef, signal) {
      const path = `/payment_methods/${encodeURIComponent(providerRef)}`;
      await api
        .send(
          { method: 'DELETE', path },
          z.object({ deleted: z.literal(true) }),
          signal,
        )
        .catch(nullIfMissing);
    },
  };
}

function cardLabel(card: z.infer<typeof cardSchema>): string {
  const network = card.card_network ?? card.scheme ?? 'Card';
  const name = NETWORK_NAMES[network] ?? network;
  return card.last4_digits ? `${name} •••• ${card.last4_digits}` : name;
}
