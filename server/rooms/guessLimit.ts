import { RateLimiterMemory } from 'rate-limiter-flexible';
import { spendAllowance } from '../addresses';
import type { ServerLimits } from '../limits';

const WINDOW_SECONDS = 10 * 60;

type LimitGuesses = <Result>(
  memberId: string,
  address: string,
  join: () => Result,
) => Promise<Result>;

/** Keeps room codes from being guessed. A join is paid for first, and refunded if it succeeds. */
export function createGuessLimit(limits: ServerLimits): LimitGuesses {
  const allowances = (points: number): RateLimiterMemory =>
    new RateLimiterMemory({ points, duration: WINDOW_SECONDS });
  const byMember = allowances(limits.failedJoinsAMember);
  const byAddress = allowances(limits.failedJoinsInTenMinutes);

  return async (memberId, address, join) => {
    await spendAllowance(byMember, memberId);
    await spendAllowance(byAddress, address);
    const result = join();
    await Promise.all([byMember.delete(memberId), byAddress.reward(address)]);
    return result;
  };
}
