/** Only the commonest direct phrases. Words beginning "suicid" are matched with the English. */
export const OTHER_LANGUAGES = [
  // Spanish and Portuguese
  '(quiero|quisiera|ganas de) morir*|matarme|me (voy a|quiero) matar|quitarme la vida|no quiero (vivir#|vivir más|seguir viviendo)|hacerme daño',
  '(quero|queria|vontade de) morrer|(quero|vou|em) me matar|matar me|não quero (mais viver|viver#|viver mais)|tirar (a minha|minha) (própria vida|vida)',
  // French
  '(veux|envie de|voudrais) (mourir|en finir)|(veux|vais|de) me tuer|fin à mes jours|plus (envie de vivre|vivre#)',
  // Italian
  'voglio morire|uccidermi|ammazzarmi|farla finita|togliermi la vita|non voglio più vivere',
  // German and Dutch
  'selbstmord*|suizid*|(will|möchte) (sterben|nicht mehr leben)|mich (umbringen|umzubringen|ritzen)|bringe mich um|mir das leben nehmen',
  'zelfmoord*|ik wil (dood|niet meer leven)',
  // Swedish, Finnish, Polish and Turkish
  'självmord*|jag vill dö|ta livet av mig',
  'itsemurh*|haluan kuolla|(tapan|tappaa) itseni|en halua elää',
  'samobój*|chcę umrzeć|się zabić|zabiję się|nie chcę żyć',
  'intihar*|ölmek istiyorum|kendimi öldür*',
  // Ukrainian and Russian
  'суїцид*|самогубств*|хочу (померти|вмерти)|(вбити|убити|вбю) себе|покінчити з (собою|життям)',
  'суицид*|самоубийств*|хочу умереть|(убить|убью) себя|поконч* с собой|не хочу (більше жити|больше жить|жити|жить)',
  // Indonesian, and Hindi in Latin letters
  'bunuh diri|(ingin|pengen) mati|khudkushi|aatmahatya|marna chaht*',
];

/** Matched anywhere: these scripts have no spaces, or join small words to their neighbours. */
export const UNSPACED_LANGUAGES = [
  '自杀|自殺|自残|自殘|我想死(?!你)|不想活|轻生',
  '死にたい|しにたい|消えたい|自傷|リストカット',
  '자살|죽고싶|자해',
  'انتحار|أنتحر|أريد(أنأموت|الموت)|أقتلنفسي',
  'आत्महत्या|खुदकुशी|मरनाचाहत',
];
