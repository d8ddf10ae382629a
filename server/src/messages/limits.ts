import { PERSONAL_INVITE_LIFETIME_DAYS } from '@fishing-chart/core/api/invites';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fishing-chart/core/time/durations';
import type { RateLimit } from '../rateLimits/RateLimiter';

/** A message's NOTIFY payload lists the members, and PostgreSQL caps it at 8,000 bytes. */
export const MAX_CREW_MEMBERS = 50;
export const MAX_CREWS_PER_USER = 30;
/** In each server process. */
export const MAX_SOCKETS_PER_USER = 20;
export const PERSONAL_INVITE_LIFETIME_MS = PERSONAL_INVITE_LIFETIME_DAYS * DAY_MS;

export const MESSAGES_PER_USER: RateLimit = {
  name: 'messages_per_user',
  maxCount: 120,
  windowMs: MINUTE_MS,
  message: 'Too many messages.',
};

export const SETS_PER_USER: RateLimit = {
  name: 'sets_per_user',
  maxCount: 30,
  windowMs: 10 * MINUTE_MS,
  message: 'Too many sets sent.',
};

export const CREW_REQUESTS_PER_USER: RateLimit = {
  name: 'crew_requests_per_user',
  maxCount: 100,
  windowMs: HOUR_MS,
  message: 'Too many invites and crew changes.',
};

export const REPORTS_PER_USER: RateLimit = {
  name: 'reports_per_user',
  maxCount: 30,
  windowMs: DAY_MS,
  message: 'Too many reports.',
};
