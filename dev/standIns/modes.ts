export const GATE_MODES = ['ack', 'silent', 'fail', 'late'] as const;
export type GateMode = (typeof GATE_MODES)[number];

/** In `timeout` a charge never arrives. In `lose_reply` it takes the money, and then nothing is answered. */
export const PAYMENT_MODES = [
  'approve',
  'decline',
  'timeout',
  'lose_reply',
] as const;
export type PaymentMode = (typeof PAYMENT_MODES)[number];
