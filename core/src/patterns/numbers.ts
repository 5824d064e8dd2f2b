export function clamp(value: number, low: number, high: number): number {
  return Math.min(high, Math.max(low, value));
}

export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function mean(values: number[]): number {
  return sum(values) / values.length;
}

export function dot(a: number[], b: number[]): number {
  return a.reduce((total, value, index) => total + value * (b[index] ?? 0), 0);
}

/** The least and the greatest. Spreading years of days into Math.min can overflow the stack. */
export function extent(values: number[]): [number, number] {
  return [
    values.reduce((low, value) => Math.min(low, value), Infinity),
    values.reduce((high, value) => Math.max(high, value), -Infinity),
  ];
}

/** Items by key, each group in its original order. */
export function groupBy<Item, Key>(items: Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Ranks less their mean. Equal values share the average of their places. */
export function centredRanks(values: number[]): number[] {
  const order = values.map((_, index) => index).sort((a, b) => values[a]! - values[b]!);
  const ranks = [...values];
  let first = 0;
  order.forEach((index, last) => {
    if (last + 1 < order.length && values[index] === values[order[last + 1]!]) return;
    const rank = (first + last - (values.length - 1)) / 2;
    for (; first <= last; first += 1) ranks[order[first]!] = rank;
  });
  return ranks;
}

/** Whether ranking says anything: every value is a real number, and they are not all the same. */
export function canRank(values: number[]): boolean {
  return values.every(Number.isFinite) && values.some((value) => value !== values[0]);
}
