import { FakeClock } from '../../test/fakes/fake-clock';
import { createRateLimiter } from './rate-limiter';

function createExhaustedLimiter() {
  const clock = new FakeClock();
  const limiter = createRateLimiter(clock, 2);
  limiter.consumeQuota('laptop');
  clock.advance(20_000);
  limiter.consumeQuota('laptop');
  return { clock, limiter };
}

test('returns the seconds until the oldest request leaves the window', () => {
  expect(createExhaustedLimiter().limiter.consumeQuota('laptop')).toBe(40);
});

test('does not count a refused request', () => {
  const { clock, limiter } = createExhaustedLimiter();
  limiter.consumeQuota('laptop');
  clock.advance(40_000);
  expect(limiter.consumeQuota('laptop')).toBeNull();
});

test('counts each key separately', () => {
  expect(createExhaustedLimiter().limiter.consumeQuota('desktop')).toBeNull();
});

test('waits for quota for every request of a batch', () => {
  expect(createExhaustedLimiter().limiter.consumeQuota('laptop', 2)).toBe(60);
});

test('does not block a key after the clock is set back', () => {
  const { clock, limiter } = createExhaustedLimiter();
  clock.advance(-3_600_000);
  expect(limiter.consumeQuota('laptop')).toBeNull();
});
