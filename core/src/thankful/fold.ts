/** What stays with the character before it: marks, skin tones, Hangul jamo, half-width voicing. */
const JOINS = String.raw`[\p{M}\u{1f3fb}-\u{1f3ff}\u1160-\u11ff\uff9e\uff9f]|\u200d[^]?`;
const CLUSTER = String.raw`[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:${JOINS})*`;
const CLUSTERS = new RegExp(CLUSTER, 'gu');
const PLAIN_RUNS_OR_CLUSTERS = new RegExp(`([ -~]+)(?!${JOINS})|${CLUSTER}`, 'gu');

/** Marks that people leave out when they type. Those that make another letter are not here. */
const OPTIONAL = new RegExp(
  [
    // Latin, Greek and Cyrillic accents
    String.raw`[\u0300-\u036f\u0483-\u0489\u1ab0-\u1aff\u1dc0-\u1dff\ufe20-\ufe2f]`,
    // Hebrew, Arabic and Syriac vowels, and the Arabic stretch
    String.raw`(?=\p{M})[\u0591-\u074a\u08d3-\u08ff]|\u0640`,
    // Invisible: soft hyphen, joiners, direction marks, emoji style and the byte order mark
    String.raw`[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff]`,
  ].join('|'),
  'gu',
);

/** Characters that Unicode does not take apart, after what is typed in their place. */
const TYPED_AS = {
  "'": '‘’‚‛ʼʻ′׳',
  '"': '“”„‟«»״',
  '-': '‐‒–—−',
  ae: 'æ',
  d: 'đð',
  h: 'ħ',
  l: 'ł',
  o: 'ø',
  oe: 'œ',
  t: 'ŧ',
  th: 'þ',
  σ: 'ς',
  ا: 'ٱ',
};
const PLAIN_FORMS = new Map(
  Object.entries(TYPED_AS).flatMap(([plain, forms]) => [...forms].map((form) => [form, plain])),
);

/** Going through capitals also turns ß into ss and ı into i. */
export function foldCase(text: string): string {
  return text.toLowerCase().toUpperCase().toLowerCase();
}

// Hermes asks the system for every normalisation, and a journal has few distinct clusters.
const folded = new Map<string, string>();

export function foldCluster(cluster: string): string {
  let result = folded.get(cluster);
  if (result === undefined) {
    // й is the one accented Cyrillic letter that Unicode's own sort order keeps apart.
    const bare = cluster
      .normalize('NFKD')
      .replace(/[иИ]\u0306/g, 'й')
      .replace(OPTIONAL, '');
    result = Array.from(foldCase(bare), (letter) => PLAIN_FORMS.get(letter) ?? letter)
      .join('')
      .normalize('NFC')
      .replace(/\s/g, ' ')
      // SQLite would cut or alter these.
      .replace(/[\0\ud800-\udfff]/gu, '\ufffd');
    folded.set(cluster, result);
  }
  return result;
}

/** Text in the units that a reader sees, near enough: Hermes has no Intl.Segmenter. */
export function clustersOf(text: string): string[] {
  return text.match(CLUSTERS) ?? [];
}

/** Text as search compares it: on one line, without case, accents or extra spaces. */
export function fold(text: string): string {
  return text
    .replace(PLAIN_RUNS_OR_CLUSTERS, (piece, plain?: string) =>
      plain ? plain.toLowerCase() : foldCluster(piece),
    )
    .replace(/ {2,}/g, ' ')
    .trim();
}
