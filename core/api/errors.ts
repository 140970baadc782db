import { z } from 'zod';

/** Every error code, with its HTTP status and the message that a user sees unless the server has a more exact one. */
export const API_ERRORS = {
  invalid_input: [400, 'Please check what you entered'],
  unauthorized: [401, 'Please sign in again'],
  forbidden: [403, 'Only garage operators can do this'],
  not_found: [404, 'We could not find that'],
  too_large: [413, 'That is too large to send'],
  too_many_requests: [429, 'Too many tries. Wait a moment, then try again'],
  server_error: [500, 'Something went wrong on our side. Please try again'],

  email_taken: [409, 'That email already has an account'],
  weak_password: [400, 'That password is too easy to guess'],
  invalid_credentials: [401, 'The email or password is not right'],

  not_participating_gate: [404, 'This code is not a participating gate'],
  wrong_direction: [409, 'This code is for the other direction'],
  vehicle_required: [400, 'Add a vehicle before you check in'],
  payment_method_required: [400, 'Add a payment method to carry on'],
  session_already_open: [
    409,
    'You are already parked. Scan the code at the exit to leave',
  ],
  garage_closed: [409, 'This garage is closed right now'],
  no_session: [409, 'You are not parked. Scan an entry code to check in'],
  wrong_garage: [409, 'This exit belongs to another garage'],
  lane_empty: [409, 'Drive up to the gate, then scan'],
  price_changed: [409, 'The price has changed. Check the new total'],
  scan_again: [409, 'Scan the code at the exit again'],

  gate_no_ack: [504, 'Gate did not respond – press the help intercom'],
  gate_failed: [502, 'The gate could not open – press the help intercom'],

  payment_declined: [
    402,
    'Your card was declined. Try again or use another card',
  ],
  payment_timeout: [
    504,
    'We have no answer from your bank yet. Try again: you will not be charged twice',
  ],
  payments_unavailable: [
    503,
    'The payment service is not answering. Try again in a moment',
  ],
  session_open: [409, 'Finish your current stay first'],
  last_operator: [409, 'A garage needs at least one operator'],
  refund_declined: [402, 'The payment provider refused this refund'],
  refund_pending: [
    409,
    'A refund is still waiting for the payment provider. It will finish by itself',
  ],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof API_ERRORS;

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(API_ERRORS) as ErrorCode[]),
  message: z.string(),
  /** A message for each field at fault, by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
