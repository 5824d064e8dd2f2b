/** What the tests type into the ritual, a step at a time, by each field's accessible name. */
export const RITUAL_STEPS = [
  {
    'Thank-you 1': 'i am grateful for coffee',
    'Thank-you 2': 'frost on the railings',
    'Thank-you 3': 'a reply from the clinic',
  },
  { 'Acting as': 'a steady colleague', Action: 'answer the hard email first' },
  {},
  { Move: 'book the van', Restore: 'a slow lunch' },
];
