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

function password(whenMissing: string): z.ZodString {
  return z
    .string(whenMissing)
    .min(1)
    .refine(text => [...text].length <= 128, 'Use at most 128 characters');
}

/** The server also judges its strength. */
const newPasswordSchema = password('Choose a password');
const currentPasswordSchema = password('Enter your password');

const emailedCodeSchema = z
  .string('Enter the 6-digit code from the email')
  .overwrite(text => text.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/);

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

export const profileChangeSchema = registrationSchema
  .pick({ name: true, phone: true, phoneRegion: true })
  .partial();
export type ProfileChange = z.infer<typeof profileChangeSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  password: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const resetRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: emailedCodeSchema,
  password: newPasswordSchema,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const emailConfirmationSchema = z.object({ code: emailedCodeSchema });

export const accountDeletionSchema = z.object({
  password: currentPasswordSchema,
});
