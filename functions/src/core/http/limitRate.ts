import {ipKeyGenerator, rateLimit} from 'express-rate-limit';
import {minutes} from '@domain/time/durations';

/** Limits requests from one address. Each function instance counts for itself. */
export const limitRate = (perMinute: number) =>
  rateLimit({
    windowMs: minutes(1),
    limit: perMinute,
    message: {refusal: {code: 'too-many-attempts'}},
    // A request that came over a local socket has no address; all such share one count.
    keyGenerator: ({ip}) => ipKeyGenerator(ip ?? ''),
    validate: false,
  });
