export const DEBOUNCE_MS = 1_500;
export const FIRST_RETRY_MS = 2_000;
export const LONGEST_RETRY_MS = 300_000;

/** `waitMs` is the least that the server asked us to wait. */
export type Outcome = { retry: false } | { retry: true; waitMs: number };

export type Scheduler = { now: () => void; soon: () => void; stop: () => void };

/** Runs one attempt at a time, and backs off after a failure. */
export function createScheduler(attempt: () => Promise<Outcome>): Scheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let running = false;
  let askedAgain = false;
  let stopped = false;

  function after(ms: number): void {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(now, ms);
  }

  function finish(outcome: Outcome): void {
    running = false;
    failures = outcome.retry ? failures + 1 : 0;
    if (outcome.retry) {
      // Whatever asked in the meantime, such as a new connection, deserves an early try.
      const backoff = FIRST_RETRY_MS * 2 ** (askedAgain ? 0 : failures - 1);
      // Spread out, so that phones do not all return to a recovering server together.
      const spread = 1 - Math.random() / 4;
      after(Math.max(outcome.waitMs, Math.min(backoff, LONGEST_RETRY_MS) * spread));
    } else if (askedAgain) now();
  }

  function now(): void {
    clearTimeout(timer);
    askedAgain = running;
    if (running || stopped) return;
    running = true;
    void attempt().then(finish);
  }

  return {
    now,
    soon: () => after(DEBOUNCE_MS),
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
