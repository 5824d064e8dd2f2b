const DISTANCE =
  '([0-9]{1,5}|few|many|some|more|extra|those|two|three|four|five|six|seven|eight|nine|ten|twenty|hundred)';
const MISHAP =
  '(shaving|cooking|baking|making (dinner|lunch|breakfast|toast|tea|coffee)|chopping|slicing|gardening|lifting|playing|running|skiing|by accident|accidentally|(at|in) (the gym|football|training|yoga)|on (a|the) (brambles|fence|oven|toaster|grill|hob|stove|iron|pan|kettle|tin|can|door))';

/** Harmless wording that contains a crisis phrase. Keep each narrow: it switches that phrase off. */
export const IDIOMS = [
  `${DISTANCE} kms`,
  '(the|in|of) kms',
  '(career|political|social|commercial|professional) suicide|suicide (squad|mission|sprints|runs)',
  '(been|im|was|nearly|almost) (killing|killed) myself (laughing|trying to (get|finish|keep|make|please)|to (meet|finish|get|hit)|at the gym|with work)',
  '(killed|killing) (myself|himself|herself) laughing',
  '(cut|cutting) myself (some|a bit of|a little|more|any|no) slack',
  '(cut|cutting) myself (a|another) (big |thick |small )?(slice|piece|break|fringe)|(cut|cutting) myself (off|short)',
  `(cut|hurt|burned|burnt|scratched) myself (while )?${MISHAP}|accidentally (cut|hurt|burned|burnt|hit) myself`,
  'burn* myself out|(shoot|shooting) myself in the foot|(drown|drowning) myself in (work|coffee|tea)',
  'die (of|from) (embarrassment|shame|boredom|laughter|cringe)|die (laughing|on (this|that) hill)',
  'overdos* (on|of) (chocolate|sugar|coffee|cake|cheese|netflix|tv|news|cuteness|christmas)',
  '(take|taking|took|taken) my life (back|more#|in a|into|for granted|one)',
  '(beats?|beating) me (at|to (it|the (shower|door|bathroom|top|finish))|in (a|the) (race|game|quiz|final))|hit me up|(it|that|this|work|grief|cold|heat|tiredness|news) (keeps|is|has been) hitting me',
  '(will|would|going to) kill me (if i (forget|miss|lose)|for (forgetting|missing|losing))',
  '(took|taken|take) all my (pills|tablets|meds|medication) (on time|as prescribed)|took [0-9]{1,3} minutes',
  '(top|topping) myself up|dying my hair',
  'living so (far|close|near)',
  'in danger of (being|missing|becoming|losing|falling|running|forgetting)',
];
