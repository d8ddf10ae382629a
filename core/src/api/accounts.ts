import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';
import { termsAcceptanceSchema } from './terms';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_DISPLAY_NAME_LENGTH = 40;
const MAX_EMAIL_LENGTH = 254;

const EMAIL_MESSAGE = 'Enter an e-mail address, such as name@example.com.';
const PHONE_MESSAGE = 'Enter a mobile number, such as 021 123 4567.';
const LONG_PASSWORD_MESSAGE = `Use at most ${MAX_PASSWORD_LENGTH} characters.`;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

/** Outputs E.164. A number without a country code is a New Zealand number. */
export const phoneSchema = z.string().transform((text, context): string => {
  const phone = parsePhoneNumberFromString(text, 'NZ');
  if (phone?.isValid()) return phone.number;
  context.addIssue({ code: 'custom', message: PHONE_MESSAGE });
  return z.NEVER;
});

// Keyboards differ on whether ā is one code point or two, so passwords are normalised.
const passwordSchema = z.string().normalize('NFKC').max(MAX_PASSWORD_LENGTH, LONG_PASSWORD_MESSAGE);

const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

export const codeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH}-digit code.`);

const optionalDisplayNameSchema = z
  .string()
  .trim()
  .max(MAX_DISPLAY_NAME_LENGTH, `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters.`)
  .regex(/^\P{Cc}*$/u, 'Use one line of plain text.');

const displayNameSchema = optionalDisplayNameSchema.min(1, 'Enter your name.');

export const userSchema = z.object({
  id: z.uuid(),
  displayName: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  createdAtMs: z.number(),
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({
  user: userSchema,
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Session = z.infer<typeof sessionSchema>;

export const emailRequestSchema = z.object({ email: emailSchema });
export const phoneRequestSchema = z.object({ phone: phoneSchema });

export const passwordSignInSchema = emailRequestSchema.extend({
  password: passwordSchema.min(1, 'Enter your password.'),
});
export type PasswordSignIn = z.infer<typeof passwordSignInSchema>;

/** The first sign-in with a number creates its account; `displayName` is used only then. */
export const phoneSignInSchema = phoneRequestSchema.extend({
  code: codeSchema,
  displayName: optionalDisplayNameSchema.optional(),
  hasAcceptedTerms: termsAcceptanceSchema,
});
export type PhoneSignIn = z.infer<typeof phoneSignInSchema>;

export const signInSchema = z.union(
  [passwordSignInSchema, phoneSignInSchema],
  'Expected a valid email and password, or a valid phone and code with hasAcceptedTerms.',
);
export type SignIn = z.infer<typeof signInSchema>;

export const passwordResetSchema = emailRequestSchema.extend({
  code: codeSchema,
  password: newPasswordSchema,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const signUpSchema = passwordResetSchema.extend({
  displayName: displayNameSchema,
  hasAcceptedTerms: termsAcceptanceSchema,
});
export type SignUp = z.infer<typeof signUpSchema>;

export const refreshTokenRequestSchema = z.object({ refreshToken: z.string().max(200) });

export const profileSchema = z.object({ displayName: displayNameSchema });
export type Profile = z.infer<typeof profileSchema>;
