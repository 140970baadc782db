import { z } from 'zod';
import { idSchema, requiredLine } from './fields';

const directionSchema = z.enum(['entry', 'exit'], 'Choose entry or exit');
export type Direction = z.infer<typeof directionSchema>;

export const gateSchema = z.object({
  id: idSchema,
  garageId: idSchema,
  name: z.string(),
  direction: directionSchema,
  controllerId: z.string(),
  hasVehicleSensor: z.boolean(),
  active: z.boolean(),
  online: z.boolean(),
  /** The text of the gate's QR code. */
  payload: z.string(),
});
export type Gate = z.infer<typeof gateSchema>;

export const gateInputSchema = z.object({
  name: requiredLine(60, 'Name the gate'),
  direction: directionSchema,
  // It becomes the relay's MQTT topic and its user name at the broker, where the servers are "liftlane".
  controllerId: requiredLine(100, 'Enter the relay’s ID')
    .regex(/^[\w.-]*$/, 'Use only letters, digits and _ . -')
    .refine(id => id !== 'liftlane', 'That ID is reserved'),
  hasVehicleSensor: z.boolean().optional(),
  active: z.boolean().optional(),
});
export type GateInput = z.infer<typeof gateInputSchema>;
