/** No other word is one wrong, missing, extra or swapped letter away from any of these. */
export const LONG_WORDS = [
  'suicide',
  'suicidal',
  'myself',
  'anymore',
  'without',
  'everyone',
  'everything',
];

/** These have many such neighbours, so only a swap of two letters counts. */
export const SHORT_WORDS = ['want', 'wish', 'dont', 'life', 'live', 'alive', 'die', 'dead', 'hurt'];

/** The usual spelling, and the slips, slang and disguises that stand for it. Applied in order. */
export const SPELLINGS: Record<string, string> = {
  suicide:
    's(?:u|ui|iu|ue|uy|oi|i|ewi)[cs]i?d(?:e|al|le|el|ial)|suiced|suidice|sucicid(?:e|al)|' +
    'scide|sui cid(?:e|al)|sewer ?s?l?id(?:e|al)|soo ?[ai]side',
  myself: 'my self|my sle?f|me self|myselve',
  kill: 'kll|klil|k[iou]l[a-z]?(?= myself)',
  'kill myself': 'killmyself',
  die: 'dye(?= [.])',
  dead: 'ded',
  was: 'waz|wuz',
  live: 'liv',
  'be here': 'be hear',
  want: 'wnt|wan(?= to)',
  'want to': 'wanna|wana|wanta|want 2|wantto|want ta',
  'going to': 'gonna|gunna|finna|going 2|goin to|imma(?= kill| end)',
  'about to': 'about 2|bouta|abt to',
  dont: 'do not|dnt|don t|doesnt|does not',
  cant: 'cannot|can not|cnt|can t',
  wont: 'will not',
  wouldnt: 'would not',
  wasnt: 'was not|werent|were not',
  hadnt: 'had not',
  isnt: 'is not|aint',
  im: 'i am|i m',
  ive: 'i have',
  id: 'i would|i had',
  anymore: 'any more|any longer|no more(?= [.])|nemore',
  everyone: 'every one|everybody',
  nobody: 'no one|noone|noi',
  without: 'with out|w o',
  life: 'lyf|lyfe|lfe',
  tomorrow: 'tmrw|tmr|tomoz|2morrow|2moro',
  exist: 'exsist|exsit|egsist',
  tonight: 'tonite|2nite|2night',
  overdose: 'over dose|overdoze|ovrdose',
};

/** Words that only add emphasis, dropped so that they cannot split a phrase. No phrase can use one. */
export const FILLERS = [
  'just|jus|really|rly|honestly|actually|literally|seriously|simply|truly|genuinely|even|still',
  'kinda|sorta|kind of|sort of|lowkey|probably|maybe|finally|already|totally|very|much|quite',
  'fucking|fuckin|fcking|fking|fkn|effing|freaking|bloody|damn|goddamn',
];

/** Where to put the spaces back in "i w a n t t o d i e". */
export const SPACED_OUT_WORDS = [
  'suicid(?:e|al)|overdose|unalive|myself|killing|kill|cutting|cut|hurt|hang|self|harm|kms',
  'wanna|want|hate|alive|dont|live|life|dead|die|end|all|my|to|it',
];
