import { z } from 'zod';
import { idSchema } from './fields';

export const paymentMethodSchema = z.object({
  id: idSchema,
  label: z.string(),
  isDefault: z.boolean(),
});
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const paymentMethodChangeSchema = z.object({
  isDefault: z
    .literal(true, 'Make another card the default instead')
    .optional(),
});

export const cardSetupSchema = z.object({
  /** The provider's hosted page. */
  url: z.string(),
  /** Where that page ends up. Reaching it does not mean that a card was saved: list the methods to learn that. */
  returnUrl: z.string(),
});
export type CardSetup = z.infer<typeof cardSetupSchema>;
