import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import {
  createScheduler,
  DEBOUNCE_MS,
  FIRST_RETRY_MS,
  LONGEST_RETRY_MS,
} from '../../client/src/features/sync/scheduler';

const DONE = { retry: false };
const FAILED = { retry: true, waitMs: 0 };

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

function schedule(outcome, takesMs = 0) {
  const starts = [];
  const scheduler = createScheduler(async () => {
    starts.push(Date.now());
    if (takesMs > 0) await new Promise((resolve) => setTimeout(resolve, takesMs));
    return outcome(starts.length);
  });
  return { starts, ...scheduler };
}

test('a run of saves makes one sync', async () => {
  const { starts, soon } = schedule(() => DONE);
  soon();
  await vi.advanceTimersByTimeAsync(1_000);
  soon();
  await vi.runAllTimersAsync();
  expect(starts).toEqual([1_000 + DEBOUNCE_MS]);
});

test('syncs never overlap, and asking during one brings exactly one more', async () => {
  const { starts, now } = schedule(() => DONE, 100);
  [now, now, now].forEach((ask) => ask());
  await vi.runAllTimersAsync();
  expect(starts).toEqual([0, 100]);
});

test('failures double the wait up to a limit, and a success resets it', async () => {
  const { starts, now } = schedule((count) => ([13, 15].includes(count) ? DONE : FAILED));
  now();
  await vi.runAllTimersAsync();
  expect(starts).toHaveLength(13);
  starts.slice(1).forEach((start, index) => {
    const full = Math.min(FIRST_RETRY_MS * 2 ** index, LONGEST_RETRY_MS);
    expect(start - starts[index]).toBeGreaterThanOrEqual(0.74 * full);
    expect(start - starts[index]).toBeLessThanOrEqual(full);
  });
  now();
  await vi.runAllTimersAsync();
  expect(starts[14] - starts[13]).toBeLessThanOrEqual(FIRST_RETRY_MS);
});

test("a retry waits for the server's Retry-After", async () => {
  const { starts, now } = schedule((count) =>
    count === 1 ? { retry: true, waitMs: 40_000 } : DONE,
  );
  now();
  await vi.runAllTimersAsync();
  expect(starts).toEqual([0, 40_000]);
});

test('nothing starts after it is stopped, not even a retry', async () => {
  const { starts, now, soon, stop } = schedule(() => FAILED, 100);
  [now, now, stop, soon].forEach((call) => call());
  await vi.runAllTimersAsync();
  expect(starts).toEqual([0]);
});
