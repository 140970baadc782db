import { z } from 'zod';
import { MINUTES_PER_DAY } from '../duration';
import {
  idSchema,
  instantSchema,
  latitudeSchema,
  line,
  longitudeSchema,
  pageQuerySchema,
  phoneRegionSchema,
  phoneSchema,
  requiredLine,
  timestampSchema,
} from './fields';
import { hoursInputSchema, hoursRowSchema, openingSchema } from './hours';
import { ratesInputSchema, ratesSchema } from './pricing';

export const MAX_PHOTOS = 10;
export const MAX_PHOTO_MEGABYTES = 10;
export const MAX_SEARCH_LENGTH = 100;

const routeSchema = z.object({
  meters: z.number(),
  seconds: z.number(),
  /** True for a straight-line estimate. */
  estimated: z.boolean(),
});
export type Route = z.infer<typeof routeSchema>;

const placeSchema = openingSchema.extend({
  id: idSchema,
  name: z.string(),
  address: z.string(),
  city: z.string(),
  lat: z.number(),
  lon: z.number(),
  thumbnail: z.string().nullable(),
});

export const garageListingSchema = placeSchema.extend({
  route: routeSchema.nullable(),
  currency: z.string(),
  firstRate: z.object({ upToMinutes: z.number(), priceCents: z.number() }),
  /** The total with tax for `stayMinutes` from now, when that was asked for. */
  stayTotalCents: z.number().nullable(),
});
export type GarageListing = z.infer<typeof garageListingSchema>;

const garageSchema = placeSchema.extend({
  timezone: z.string(),
  helpPhone: z.string(),
  capacityNote: z.string().nullable(),
  heightLimitCm: z.number().nullable(),
  photos: z.array(z.string()),
  hours: z.array(hoursRowSchema),
  rates: ratesSchema,
  active: z.boolean(),
  addedAt: timestampSchema,
});
export type Garage = z.infer<typeof garageSchema>;

export const routedGarageSchema = garageSchema.extend({
  route: routeSchema.nullable(),
});
export type RoutedGarage = z.infer<typeof routedGarageSchema>;

/** A garage as its operators see it. */
export const operatedGarageSchema = garageSchema.extend({
  sellerName: z.string().nullable(),
  sellerAddress: z.string().nullable(),
  sellerTaxId: z.string().nullable(),
  gallery: z.array(z.object({ id: idSchema, thumbnail: z.string() })),
  counts: z.object({
    parked: z.number(),
    needAttention: z.number(),
    entryGates: z.number(),
    exitGates: z.number(),
    offlineGates: z.number(),
  }),
});
export type OperatedGarage = z.infer<typeof operatedGarageSchema>;

// An empty value would otherwise be read as 0, which is a real place.
const coordinateSchema = z
  .string()
  .trim()
  .min(1, 'Give a number')
  .transform(Number);

export const originQuerySchema = z
  .object({
    lat: coordinateSchema.pipe(latitudeSchema).optional(),
    lon: coordinateSchema.pipe(longitudeSchema).optional(),
  })
  .refine(
    ({ lat, lon }) => (lat === undefined) === (lon === undefined),
    'Give both lat and lon, or neither',
  );

export const garageQuerySchema = originQuerySchema.safeExtend({
  ...pageQuerySchema.shape,
  q: line(MAX_SEARCH_LENGTH).optional(),
  stayMinutes: z.coerce
    .number('Choose a stay from 1 minute to a year')
    .int()
    .min(1)
    .max(366 * MINUTES_PER_DAY)
    .optional(),
});
export type GarageQuery = z.infer<typeof garageQuerySchema>;

export const quoteQuerySchema = z
  .object({ from: instantSchema, to: instantSchema })
  .refine(({ from, to }) => new Date(from) <= new Date(to), {
    path: ['to'],
    error: 'A stay cannot end before it starts',
  });

export const garageInputSchema = z.object({
  name: requiredLine(100, 'Name the garage'),
  address: requiredLine(200, 'Enter the street address'),
  city: requiredLine(100, 'Enter the city'),
  lat: latitudeSchema,
  lon: longitudeSchema,
  timezone: requiredLine(60, 'Choose the timezone'),
  helpPhone: phoneSchema,
  phoneRegion: phoneRegionSchema,
  hours: hoursInputSchema,
  rates: ratesInputSchema,
  active: z.boolean().optional(),
  capacityNote: line(200).nullish(),
  heightLimitCm: z
    .int('Enter a height from 1 to 10 metres')
    .min(100)
    .max(1000)
    .nullish(),
  /** Invoices use the garage's own name and address where these are left out. */
  sellerName: line(100).nullish(),
  sellerAddress: line(200).nullish(),
  sellerTaxId: line(40).nullish(),
});
export type GarageInput = z.infer<typeof garageInputSchema>;

export const photoOrderSchema = z.object({
  photoIds: z.array(idSchema).max(MAX_PHOTOS),
});

export const teamMemberSchema = z.object({
  id: idSchema,
  name: z.string(),
  email: z.string(),
});
export type TeamMember = z.infer<typeof teamMemberSchema>;
