import { ApiError } from '@waypost/domain/errors';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@waypost/domain/time';
import type { Request, RequestHandler, Response } from 'express';
import { ipKeyGenerator, rateLimit, type AugmentedRequest, type Options } from 'express-rate-limit';
import { getSessionContext } from './authorization';

type RateLimitPolicy = Pick<Options, 'limit' | 'windowMs' | 'keyGenerator'> & Partial<Options>;

function getUserKey(_request: Request, response: Response): string {
  return getSessionContext(response).user.id;
}

function getAddressKey(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}

/** Each process counts on its own. The limits per e-mail address are in PostgreSQL: see sign-in.service.ts. */
export const RATE_LIMIT_POLICIES = {
  // A mobile operator puts thousands of phones behind one address.
  signIn: { limit: 20_000, windowMs: MINUTE_MS, keyGenerator: getAddressKey },
  // Counts only 4xx responses, so that no backlog of offline work and no outage uses it up.
  refusal: {
    limit: 3000,
    windowMs: MINUTE_MS,
    keyGenerator: getUserKey,
    skipSuccessfulRequests: true,
    requestWasSuccessful: (_request, { statusCode }) => statusCode < 400 || statusCode >= 500,
  },
  invitation: { limit: 10_000, windowMs: HOUR_MS, keyGenerator: getUserKey },
  repeatedInvitation: { limit: 60, windowMs: MINUTE_MS, keyGenerator: getUserKey },
  import: { limit: 120, windowMs: MINUTE_MS, keyGenerator: getUserKey },
  plan: { limit: 120, windowMs: MINUTE_MS, keyGenerator: getUserKey },
  export: { limit: 600, windowMs: MINUTE_MS, keyGenerator: getUserKey },
} satisfies Record<string, RateLimitPolicy>;

export type RateLimitName = keyof typeof RATE_LIMIT_POLICIES;

function createRateLimiter(name: string, policy: RateLimitPolicy): RequestHandler {
  return rateLimit({
    ...policy,
    // Quota headers on every response would cost mobile data.
    legacyHeaders: false,
    handler(request, _response, next) {
      const resetTimeMs = (request as AugmentedRequest).rateLimit?.resetTime?.getTime() ?? 0;
      const retryAfterSeconds = Math.max(1, Math.ceil((resetTimeMs - Date.now()) / SECOND_MS));
      next(new ApiError('rate_limited', `Rate limit "${name}" is exceeded`, { retryAfterSeconds }));
    },
  });
}

/** Routes that name the same policy share its count. */
export function createRateLimiters(): Record<RateLimitName, RequestHandler> {
  return Object.fromEntries(
    Object.entries(RATE_LIMIT_POLICIES).map(([name, policy]) => [name, createRateLimiter(name, policy)]),
  ) as Record<RateLimitName, RequestHandler>;
}
