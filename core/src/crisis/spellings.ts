/** The usual spelling, and the slips, slang and disguises that stand for it. Applied in order. */
export const SPELLINGS: Record<string, string> = {
  suicide:
    's(?:u|ui|iu|ue|uy|oi|i|ewi)[cs]i?d(?:e|al|le|el|ial)|suicied|suidice|sucicid(?:e|al)|' +
    'suicial|scide|sui cid(?:e|al)|sewer ?s?l?id(?:e|al)|soo ?[ai]side',
  myself: 'my self|my ?sle?f|mysef|mysel|mysefl|meself|me self|maself|mself|myselve|myelf',
  kill: 'kll|klil',
  'kill myself': 'killmyself',
  die: 'dye(?= [.])',
  dead: 'ded|daed',
  want: 'wnat|wnt|watn',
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
  anymore: 'any more|any longer|anymor|nemore',
  everyone: 'every one|everybody|evryone|everyonei',
  nobody: 'no one|noone|noi',
  without: 'with out|w o|wihtout|witout|withot',
  life: 'lyf|lyfe|lfe',
  tomorrow: 'tmrw|tmr|tomoz|2morrow|2moro',
  exist: 'exsist|exsit|egsist',
  tonight: 'tonite|2nite|2night',
  overdose: 'over dose|overdoze|ovrdose',
};

/** Words that only add emphasis, dropped so that they cannot split a phrase. */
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
