// Word groups that the English phrases are built from. The notation is explained in ../crisis.ts.

export const WANT =
  '(want|wants|wanted|wanting|need|ready|deserve|like|love|hope|longing|decided) to';
export const INTEND = `(${WANT}|going to|about to|plan* to|tempted to|urges? to|tr(y|ied|ying) to|will|ill|might|should|could)`;
export const THINK =
  '(think*|thought*|dream*|daydream*|fantas*|consider*|contemplat*|imagin*|plan*|feel like)';
export const SELF = '(myself|himself|herself|themselves|themself)';
export const PILLS =
  '(pills|tablets|meds|medication|painkillers|paracetamol|tylenol|insulin|ibuprofen|aspirin|codeine|antidepressants)';
export const HEIGHT =
  '(bridge|roof|rooftop|building|cliff|balcony|ledge|platform|overpass|window|car park)';
export const VEHICLE = '(train|bus|car|lorry|truck|traffic)';
export const GONE =
  '(dead|gone#|die|died|disappeared|vanished|(wasnt|never) (here( tomorrow)?#|around#|alive)|didnt exist|(never|didnt) (woke|wake) up)';
export const ABUSER =
  '(he|she|they|hes|shes|theyre|someone|husband|wife|partner|boyfriend|girlfriend|bf|gf|ex|dad|father|stepdad|mum|mom|mother)';

/** Staying alive. Most need the clause to end, which tells "go on" from "go on holiday". */
export const LIVE =
  '(live#|living#|life#|(live|living|go on|carry on) like this|(be|b|being|stay|staying) alive|exist#|existing|(be|being) (here|around)( tomorrow)?#|' +
  '(go|going|carry|carrying) on#|keep going#|(keep|continue|go on|carry on) living|stick around#|(be|live|stay) (on|in) this (earth|planet|world))';
export const NOT_LIVING =
  '((not|no longer|never) (to )?(exist*|(be|being) (alive|here#|around#)|living#|wak* up#)|(be|being) dead#)';
