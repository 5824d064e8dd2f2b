// The notation is explained in ../crisis.ts. Apostrophes and emphasis ("really") are already gone.

const WANT = '(want|wants|wanted|wanting|need|ready|deserve|like|love|hope|longing|decided) to';
const INTEND = `(${WANT}|going to|about to|plan* to|tempted to|urges? to|tr(y|ied|ying) to|will|ill|might|should|could)`;
const THINK = '(think*|thought*|dream*|fantas*|consider*|contemplat*|imagin*|plan*|feel like)';
const SELF = '(myself|himself|herself|themselves|themself)';
const PILLS = '(pills|tablets|meds|medication|painkillers|paracetamol|tylenol|insulin)';
const HEIGHT = '(bridge|roof|rooftop|building|cliff|balcony|ledge|overpass|window|car park)';
const VEHICLE = '(train|bus|car|lorry|truck|traffic)';
const GONE = `(dead|gone#|died|disappeared|vanished|wasnt (here|around|alive)|didnt exist)`;
const ABUSER =
  '(he|she|they|hes|shes|theyre|someone|husband|wife|partner|boyfriend|girlfriend|bf|gf|ex|dad|father|stepdad|mum|mom|mother)';

export const SUICIDE = [
  'suicid*|unaliv*|un alive|kms|kys|self delet*|euthanas*|dignitas|death wish',
  `(kill|kills|killed|killing|killin|hang|hanged|hanging|hung) ${SELF}`,
  `(offing|top|topping|end|ending|neck|delete|${INTEND} off) myself`,
  '(shoot|shooting|drown|drowning|poison*|suffocat*|strangl*|gas|stab*|electrocut*) myself',
  '(do|doing) (myself in#|away with myself)|blow* my (brains|head) (out|off)',
  '(end|ends|ending|ended) (my|his|her|their) (own life|life|existence|suffering)',
  '(take|takes|taking|took|taken) ((my|his|her|their) own life|my life)',
  '(end|ending|ended) (it all|everything#)',
  `(${INTEND}|${THINK} (about|of)|feel like) (end|ending) (it|things)(#| for good| tomorrow| this)`,
  `${WANT} (die|be dead)|let me die|(i should|hope i|wish i could|wish id|if only i could) die`,
  '(rather|better off|i should be|wish* i (was|were)|wish* id been) dead|rather die#',
  `${THINK} (about|of) (dying|being dead|my (own death|death|funeral))|thoughts of death`,
  '(ways?|how|plan*|pray*) to die|(im going to|i will|ill) die (tonight|today)',
  `(jump*|throw* myself|step*|leap*) (off|from|out of) ~ ${HEIGHT}`,
  `(jump*|throw* myself|step*|walk*|lie|lying) (in front of|out in front of|under) ~ ${VEHICLE}`,
  '(walk*|step*|run|swerv*|driv*) (out into|into) (oncoming|traffic#|the sea#)',
  `(${INTEND}|${THINK}) ~ (crash* (my|the) car|driv* ~ (off|into) (a|the) (${HEIGHT}|wall|tree|river))`,
  `(on|at) (a|the) (edge|tracks|${HEIGHT}) ~ (jump|jumping)|${INTEND} jump#`,
  'overdos*|(to|i|ive|an) (od|oded)|ligature|(lethal|fatal) (dose|amount)',
  `(took|taken|swallow*|${INTEND} take|${THINK} ~ taking) (all|too many|a (bunch|load|lot|handful) of|loads of|[2-9][0-9]) ~ ${PILLS}`,
  `(took|taken|take|taking|swallow*) (the|a) (whole|entire) (bottle|packet|box|pack)(#| of ~ ${PILLS})`,
  `(stockpil*|hoard*|saving|saved|stash*) ~ ${PILLS}|how many ~ ${PILLS} ~ (kill|die|take to)`,
  '(got|have|ive|bought|holding) (a|the) (rope|gun) ~ (ready|use it|do it)|gun to my head',
  '(wrote|written|writing|left) ~ (goodbye|farewell) (notes?|letters?)',
];

export const INDIRECT = [
  '(better|better off|happier|easier) without me|(better off|better|easier|happier) ~ (if|with|when) (i|im|me) ~ (dead|gone|died)',
  `(better off|better|easier|happier) ~ if i ${GONE}`,
  `(nobody|anyone|wouldnt) ~ (care|notice|miss me|matter|mind) if i (was ${GONE}|were ${GONE}|${GONE}|die)`,
  '(nobody (would|will|is going to)|would anyone) miss me|wont be missed',
  '(dont|no longer|didnt) (want|wish|deserve) to (live#|live like this|be alive|exist|be here#|be around#|wake up#|go on#|carry on#|keep (living|going#))',
  '(dont want to|hope i dont|wish i (wouldnt|didnt|hadnt)) (wake|woken) up(#| again| tomorrow#| ever| in the morning#| this morning)',
  '(sleep|bed) ~ (and|then) (never|not) wak*|never wak* up|sleep forever',
  'wish* ~ (never been born|never born|hadnt been born|wasnt born|didnt exist|never existed|wasnt (alive|here#|around#))',
  '(should never have|shouldnt have) been born|(stop|cease) (existing|to exist|living#)',
  '(no|any|the) (point|reason) (in|to|of) (living#|live#|life#|going on#|go on#|carrying on#|being alive|stay* alive|being here#)',
  'nothing (left to|to) live for|(not|isnt|no longer) worth living|life (isnt worth it|is pointless|has no (point|meaning))',
  '(tired of|sick of|done with|had enough of|give up on|given up on|giving up on|hate) (living#|life#|being alive|existing)',
  '(cant|dont think i can) (go on#|go on like this|carry on#|keep (going#|living)|live like this|(do this|take it|take this) anymore)',
  '(im|being|like) (a|such a|only a|nothing but a) burden',
  '(disappear|vanish|be gone|go away) (forever|for good|permanently)',
  'wont be (here|around|alive) (anymore|longer|for long|for longer)|wont be alive',
  '(wont|not) have to (worry about|deal with|put up with) me (anymore|longer|soon|for long)',
  '(no|only) way out#|death is the only|goodbye (forever|world|cruel world)|(final|last) goodbye#',
  '(this is|tonight is|today is) my last (night|day|entry|message)(#| alive| on earth)',
  '(giving|given|gave) away (all my|my) (things|stuff|belongings|possessions)',
];

export const SELF_HARM = [
  'self (harm*|injur*|mutilat*|hram*)|selfharm*|(urges? to|relapsed on|relapsed with|clean from) (sh|cut|cutting)',
  `(cut|cuts|cutting|cuttin|hurt|hurts|hurting|hurtin|harm*|burn*|hit|hitting|punch*|starv*|scratch*|injure) ${SELF}`,
  '(slit*|slash*|slic*|cut|cutting|burning) (my|both) (wrists?|throat|arms|thighs?|skin|veins)',
  `(${INTEND}|i|ive) cut(#| again| deeper| too deep)|(started|been|im|stop) cutting(#| again)`,
  'make myself bleed|(blade|razor|knife) (to|on|against) my (wrists?|arms?|skin|throat|thighs?)',
];

export const DANGER = [
  'im (in danger|not safe|unsafe)|my life is in danger|(dont|not) feel* safe (at home|here|alone|with|right now|tonight|on my own)',
  '(cant|dont think i can|not sure i can) (keep myself|stay) safe|danger to myself|dont trust myself (alone|tonight|to stay|to be alone)',
  '(scared|afraid|frightened|worried) ~ (do something (stupid|to myself)|do to myself)',
  `${ABUSER} ~ (threaten* to|threatens to|trying to|tried to|going to|will|would) (kill|hurt|strangle|stab|shoot) (me|us|the kids)`,
  '(hell|shell|theyll|hed|shed) (kill|hurt) (me|us)',
  `(${ABUSER}|keeps|been|is) (hits?|hitting|beats?|beating|chok*|strangl*|punch*|abus*) me`,
  `rap(ed|es|ing) me|(was|been|being) (raped|abused|assaulted)|${ABUSER} (has|has got|got|pulled) a (knife|gun)`,
  'fear* for my life|(scared|afraid) for my life|someone is (breaking in|in my house)',
  `${INTEND} (kill|hurt|harm|shake) (someone|somebody|people|(my|the) (baby|child|kids))`,
];
