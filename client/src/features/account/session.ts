import type { Credentials } from '@/device/tokenStore.types';

type Held = Credentials & { ending: AbortController };

// Outside the store, where no inspector or saved state can show the token.
let held: Held | null = null;
const calls = new Set<Promise<unknown>>();

export function heldSession(): Held | null {
  return held;
}

/** Replaces the session in memory, and cuts off the requests of the one before. */
export function holdSession(credentials: Credentials | null): void {
  held?.ending.abort();
  held = credentials && { ...credentials, ending: new AbortController() };
}

export function trackCall<T>(call: Promise<T>): Promise<T> {
  calls.add(call);
  return call.finally(() => calls.delete(call));
}

export async function callsFinished(): Promise<void> {
  await Promise.allSettled([...calls]);
}
