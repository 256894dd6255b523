import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { digest } from '../digest.js';
import { ApiError } from './errors.js';

const MINUTE = 60;

// Nothing is counted by email alone, or a stranger could use up a parent's tries.
export const RATE_LIMITS = {
  passwordTries: { points: 10, duration: 15 * MINUTE },
  passwordTriesByNetwork: { points: 100, duration: 15 * MINUTE },
  signUpsByNetwork: { points: 100, duration: 60 * MINUTE },
  resetMails: { points: 5, duration: 60 * MINUTE },
  resetCallsByNetwork: { points: 60, duration: 60 * MINUTE },
  feedback: { points: 10, duration: 60 * MINUTE },
};

/** One IPv6 customer has a whole /64, so that is counted as one caller. */
export function networkOf(address = '') {
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed.kind() === 'ipv6' ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}

function createLimit(database, name, rule) {
  const limiter = new RateLimiterPostgres({
    ...rule,
    keyPrefix: name,
    storeClient: database.sequelize,
    storeType: 'sequelize',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });

  return (...subject) => {
    // Hashed, so that the table holds no email or network address.
    const key = digest(JSON.stringify(subject));
    return {
      spend: () =>
        limiter.consume(key).catch((refusal) => {
          if (!(refusal instanceof RateLimiterRes)) throw refusal;
          const seconds = Math.max(1, Math.ceil(refusal.msBeforeNext / 1000));
          throw new ApiError('rateLimited', { headers: { 'Retry-After': seconds } });
        }),
      refund: () => limiter.reward(key),
    };
  };
}

/** Counters that every instance shares, as in `rateLimits.feedback(parentId).spend()`. */
export const createRateLimits = (database) =>
  Object.fromEntries(
    Object.entries(RATE_LIMITS).map(([name, rule]) => [name, createLimit(database, name, rule)]),
  );
