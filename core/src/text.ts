/** Limits in Unicode code points. */
export const TEXT_LIMITS = {
  thankYou: 500,
  to: 80,
  actingAs: 200,
  action: 300,
  move: 300,
  restore: 300,
  line: 280,
  message: 2_000,
  /** What any field may hold while it is still a draft. */
  draft: 10_000,
} as const;

export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function fitsLimit(text: string, limit: number): boolean {
  // A code point is one or two UTF-16 units, so most lengths need no count.
  return text.length <= limit || (text.length <= 2 * limit && countCharacters(text) <= limit);
}

export function isBlank(text: string): boolean {
  return text.trim() === '';
}
