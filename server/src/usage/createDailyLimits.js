import { createHmac } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../ApiError.js';
import { throwDatabaseUnavailable } from '../database/databaseError.js';
import { getNetworkId } from './getNetworkId.js';

const SECONDS_PER_DAY = 86_400;
const GLOBAL_WARNING_RATIO = 0.8;

const getUtcDate = () => new Date().toISOString().slice(0, 10);
const getSecondsUntilUtcMidnight = () =>
  SECONDS_PER_DAY - (Math.floor(Date.now() / 1000) % SECONDS_PER_DAY);

/** The library deletes expired rows every five minutes. */
function createCounter(pool, keyPrefix, limit, errorCode) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix,
    points: limit,
    duration: SECONDS_PER_DAY,
  });

  async function refundRequest(key) {
    await limiter.reward(key).catch(throwDatabaseUnavailable);
  }

  /** Returns the new count, or throws and leaves the count unchanged. */
  async function consumeRequest(key) {
    try {
      return (await limiter.consume(key)).consumedPoints;
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throwDatabaseUnavailable(rejection);
      await refundRequest(key);
      throw new ApiError(errorCode, 'The daily request limit is reached.', {
        retryAfterSeconds: getSecondsUntilUtcMidnight(),
      });
    }
  }

  return { consumeRequest, refundRequest };
}

/** Limits per UTC day, shared by all instances on the database. */
export function createDailyLimits({ config, logger, pool }) {
  const createCallerCounters = (scope) => ({
    ip: createCounter(pool, `${scope}-ip`, config.IP_DAILY_LIMIT, 'ip_limit_reached'),
    user: createCounter(pool, `${scope}-user`, config.USER_DAILY_LIMIT, 'user_limit_reached'),
  });
  const modelCounters = createCallerCounters('model');
  const reportCounters = createCallerCounters('report');
  const globalLimit = config.GLOBAL_DAILY_LIMIT;
  const globalCounter = createCounter(pool, 'model-global', globalLimit, 'global_limit_reached');

  // The date in the key resets the counter at midnight, and unlinks one day's rows from the next.
  const hashIdentifier = (identifier) =>
    createHmac('sha256', config.USAGE_HASH_SECRET)
      .update(`${getUtcDate()}:${identifier}`)
      .digest('base64url');

  // The address is counted first, so that a caller who invents user IDs adds a bounded row count.
  async function consumeCallerRequest(counters, { userId, ipAddress }) {
    const ipKey = hashIdentifier(getNetworkId(ipAddress));
    await counters.ip.consumeRequest(ipKey);
    try {
      await counters.user.consumeRequest(hashIdentifier(userId.toLowerCase()));
    } catch (error) {
      // One user's refused requests must not lock out others behind the same address.
      if (error.code === 'user_limit_reached') await counters.ip.refundRequest(ipKey);
      throw error;
    }
  }

  return {
    async consumeModelRequest(caller) {
      await consumeCallerRequest(modelCounters, caller);
      const requestCount = await globalCounter.consumeRequest(getUtcDate());
      if (requestCount === Math.ceil(globalLimit * GLOBAL_WARNING_RATIO)) {
        logger.warn({ requestCount, globalLimit }, '80% of GLOBAL_DAILY_LIMIT is used');
      }
    },

    consumeReport: (caller) => consumeCallerRequest(reportCounters, caller),
  };
}
