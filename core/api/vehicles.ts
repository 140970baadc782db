import { z } from 'zod';
import { isPlate, normalizePlate } from '../plate';
import {
  idSchema,
  instantSchema,
  line,
  requiredLine,
  timestampSchema,
} from './fields';

export const MAX_VEHICLES = 50;

export const vehicleSchema = z.object({
  id: idSchema,
  userId: idSchema,
  plate: z.string(),
  region: z.string(),
  make: z.string().nullable(),
  model: z.string().nullable(),
  colour: z.string().nullable(),
  isRental: z.boolean(),
  rentalEndsAt: timestampSchema.nullable(),
  autoDelete: z.boolean(),
  lastUsedAt: timestampSchema.nullable(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export const vehicleInputSchema = z.object({
  plate: z
    .string('Enter the plate')
    .overwrite(normalizePlate)
    .refine(isPlate, 'A plate has 2 to 10 letters and digits'),
  region: requiredLine(60, 'Enter the state or country on the plate'),
  make: line(60).nullish(),
  model: line(60).nullish(),
  colour: line(60).nullish(),
  isRental: z.boolean().optional(),
  rentalEndsAt: instantSchema.nullish(),
  autoDelete: z.boolean().optional(),
});
export type VehicleInput = z.infer<typeof vehicleInputSchema>;
