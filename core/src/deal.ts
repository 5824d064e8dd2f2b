/**
 * Deals one more position from a deck, with no repeat until all are used. Returns the positions
 * dealt in this round, the new one last. `roll` is a random number from 0 up to 1.
 */
export function deal(size: number, dealt: readonly number[], roll: number): number[] {
  const allExcept = (used: readonly number[]): number[] =>
    Array.from({ length: size }, (_, position) => position).filter(
      (position) => !used.includes(position),
    );
  const pick = (from: number[]): number => from[Math.floor(roll * from.length)] ?? 0;

  const unused = allExcept(dealt);
  // A new round does not open with the card that closed the last.
  return unused.length > 0 ? [...dealt, pick(unused)] : [pick(allExcept(dealt.slice(-1)))];
}
