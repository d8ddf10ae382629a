import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fishing-chart/core/time/durations';
import type { RateLimit } from '../rateLimits/RateLimiter';

export const MAX_CODE_TRIES = 5;

export const WRONG_CODES_PER_RECIPIENT: RateLimit = {
  name: 'wrong_codes_per_recipient',
  maxCount: MAX_CODE_TRIES,
  windowMs: DAY_MS,
  message: 'Too many wrong codes.',
};

export const WRONG_PASSWORDS_PER_EMAIL: RateLimit = {
  name: 'wrong_passwords_per_email',
  maxCount: 10,
  windowMs: 15 * MINUTE_MS,
  message: 'Too many wrong passwords.',
};

export const FAILURES_PER_CLIENT: RateLimit = {
  name: 'failures_per_client',
  maxCount: 100,
  windowMs: 15 * MINUTE_MS,
  message: 'Too many failed sign-ins from this network.',
};

export const CODES_PER_RECIPIENT: RateLimit = {
  name: 'codes_per_recipient',
  maxCount: 10,
  windowMs: DAY_MS,
  message: 'Too many codes have been sent to you.',
};

/** Mobile carriers put many subscribers behind one IPv4 address. */
export const CODES_PER_CLIENT: RateLimit = {
  name: 'codes_per_client',
  maxCount: 30,
  windowMs: HOUR_MS,
  message: 'Too many codes have been requested from this network.',
};

export const MAILS_IN_TOTAL: RateLimit = {
  name: 'mails_in_total',
  maxCount: 2000,
  windowMs: HOUR_MS,
  message: 'We can’t send any more e-mails just now.',
};

/** Caps the gateway's bill. */
export const TEXTS_IN_TOTAL: RateLimit = {
  name: 'texts_in_total',
  maxCount: 200,
  windowMs: HOUR_MS,
  message: 'We can’t send any more texts just now.',
};
