import type { Logger } from 'pino';
import type { PaymentGateway } from '../PaymentGateway';
import { HyperswitchApi } from './HyperswitchApi';
import { savedCards } from './savedCards';
import { transactions } from './transactions';

export interface HyperswitchOptions {
  baseUrl: string;
  apiKey: string;
  profileId: string;
  /** In minor units, by currency. New cards are verified in the first currency. */
  minimumCharges: Record<string, number>;
  log: Logger;
}

export function createHyperswitchGateway({
  baseUrl,
  apiKey,
  profileId,
  minimumCharges,
  log,
}: HyperswitchOptions): PaymentGateway {
  const api = new HyperswitchApi(baseUrl, apiKey);
  const [firstCurrency = 'USD'] = Object.keys(minimumCharges);
  return {
    minimumChargeCents: currency => minimumCharges[currency] ?? 0,
    ...savedCards(api, { profileId, currency: firstCurrency }),
    ...transactions(api, { profileId, log }),
  };
}
