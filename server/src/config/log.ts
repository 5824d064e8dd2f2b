export type Log = (line: string) => void;

/** An error's class and code. Never its message, which can quote a token or the user's text. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return 'unknown';
  const { code, status } = error as { code?: unknown; status?: unknown };
  const labels = [code, status].filter((label) => label && /^\w{1,40}$/.test(String(label)));
  const own = [error.constructor.name, ...labels].join(':');
  return error.cause ? `${own}<${describeError(error.cause)}` : own;
}
