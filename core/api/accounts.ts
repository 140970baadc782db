import { z } from 'zod';
import {
  idSchema,
  phoneRegionSchema,
  phoneSchema,
  requiredLine,
  timestampSchema,
} from './fields';

export const emailSchema = requiredLine(254, 'Enter your email')
  .toLowerCase()
  .regex(
    /^[^\s@,;<>"]+@[^\s@,;<>".]+(\.[^\s@,;<>".]+)+$/,
    'Enter an email like name@example.com',
  );

/** The server also judges its strength. */
export const newPasswordSchema = z
  .string('Choose a password')
  .min(1, 'Choose a password')
  .max(128, 'Use at most 128 characters');

export const currentPasswordSchema = z
  .string('Enter your password')
  .min(1, 'Enter your password')
  .max(128, 'Use at most 128 characters');

export const userSchema = z.object({
  id: idSchema,
  authUid: z.string(),
  name: z.string(),
  email: z.string(),
  emailConfirmed: z.boolean(),
  phone: z.string(),
  role: z.enum(['driver', 'operator']),
  defaultPaymentMethodId: idSchema.nullable(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const registrationSchema = z.object({
  name: requiredLine(100, 'Enter your name'),
  email: emailSchema,
  phone: phoneSchema,
  phoneRegion: phoneRegionSchema,
  password: newPasswordSchema,
});
export type Registration = z.infer<typeof registrationSchema>;

export const credentialsSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const refreshRequestSchema = z.object({
  refreshToken: z.string().max(200),
});

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;

export const signedInSchema = tokensSchema.extend({ user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;
