import { clustersOf, foldCluster } from './fold';

/** A stretch of the original text. */
export type Piece = { text: string; marked: boolean };

/** In clusters: how deep a match may lie before the start is left out, and what stays around it. */
const DEEP = 100;
const BEFORE = 40;
const AFTER = 160;
const ELLIPSIS = '…';

/** Whether each cluster is part of a match for `needle`, which is folded already. */
function matchedClusters(clusters: string[], needle: string): boolean[] {
  const matched = clusters.map(() => false);
  if (needle === '') return matched;

  const sources: number[] = [];
  const units: string[] = [];
  clusters.forEach((cluster, index) => {
    for (const unit of foldCluster(cluster).split('')) {
      if (unit === ' ' && units.at(-1) === ' ') continue;
      units.push(unit);
      sources.push(index);
    }
  });
  const folded = units.join('');
  for (let at = folded.indexOf(needle); at >= 0; at = folded.indexOf(needle, at + needle.length)) {
    matched.fill(true, sources[at], sources[at + needle.length - 1]! + 1);
  }
  return matched;
}

function toPieces(clusters: string[], matched: boolean[]): Piece[] {
  const pieces: Piece[] = [];
  clusters.forEach((text, index) => {
    const last = pieces.at(-1);
    if (last && last.marked === matched[index]) last.text += text;
    else pieces.push({ text, marked: matched[index]! });
  });
  return pieces;
}

/** The whole text, split where matches for a folded `needle` begin and end. */
export function markMatches(text: string, needle: string): Piece[] {
  const clusters = clustersOf(text);
  return toPieces(clusters, matchedClusters(clusters, needle));
}

/** Like `markMatches`, but a long text is narrowed to the words around its first match. */
export function excerpt(text: string, needle: string): Piece[] {
  const clusters = clustersOf(text);
  const matched = matchedClusters(clusters, needle);
  const first = matched.indexOf(true);
  if (first < 0) return [{ text, marked: false }];

  let start = 0;
  if (first > DEEP) {
    const space = clusters.indexOf(' ', first - BEFORE);
    start = space >= 0 && space < first ? space + 1 : first - BEFORE;
  }
  const afterMatch = matched.indexOf(false, first);
  let end = afterMatch < 0 ? clusters.length : afterMatch + AFTER;
  if (end < clusters.length) end = Math.max(clusters.lastIndexOf(' ', end), end - BEFORE);

  const gap = (cut: boolean): Piece[] => (cut ? [{ text: ELLIPSIS, marked: false }] : []);
  return [
    ...gap(start > 0),
    ...toPieces(clusters.slice(start, end), matched.slice(start, end)),
    ...gap(end < clusters.length),
  ];
}
