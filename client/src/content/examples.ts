export type ExamplePair = { vague: string; concrete: string };

/** Lets a bank be written as `vague: concrete`, which reads the way it is shown. */
export function toPairs(concreteByVague: Record<string, string>): readonly ExamplePair[] {
  return Object.entries(concreteByVague).map(([vague, concrete]) => ({ vague, concrete }));
}

export const EXAMPLES: Record<
  'identity' | 'stillness' | 'moveRestore' | 'line',
  readonly ExamplePair[]
> = {
  identity: toPairs({
    'Be more patient': 'A dad with time to spare: I let her do her own zip, however long it takes',
    'Be creative': 'Someone who draws. The kettle, in biro, before I leave the house',
    'Be confident': 'A colleague who asks. At the ten o’clock I say which part I didn’t follow',
    'A better friend': 'The friend who remembers: a text at two, just before his interview',
    'Good with money': 'Someone who opens the post, starting with the brown envelope on the fridge',
    'Study harder': 'A chemist in training. I try question four before I look at the answer',
    'Fit in here': 'A local. I ask for my bread in Portuguese, even if they reply in English',
    'Get fit': 'A swimmer, so the towel goes in my work bag now',
    'Set boundaries': 'A nurse whose shift ends at eight. If they ask about Sunday, I say no',
    'Be there for Mum': 'Her daughter as well as her carer: we get the photos out after lunch',
    'Take it easy': 'Someone six days out of hospital. I sit down to chop the onions',
    'Be a leader': 'A manager who listens, which today means speaking last in the meeting',
    'Less alone': 'A regular at the library. I ask the man with the crossword how it’s going',
    'Stay positive': 'A joiner between jobs: I take my photos round to the yard at nine',
    'Keep learning': 'A beginner at 74. Left hand only, the first eight bars, slowly',
    'Be loving': 'A wife who is still curious. I ask about his day and put my phone in the hall',
  }),
  stillness: toPairs({
    Relax: 'Three minutes on the bottom stair, before anyone knows I’m up',
    Breathe: 'Count ten breaths out. When I lose my place, go back to one',
    'Be mindful': 'Tea at the window, both hands on the mug, phone still in the bedroom',
    'Tune in': 'Start at my heels and work up to my jaw, one stop for each breath',
    'Clear my head': 'Sit in the parked car with the radio off until the chime',
    Meditate: 'On the edge of the bed, feet flat, listening for the furthest sound',
    'Slow down': 'Stand by the kettle for the whole boil and wipe nothing',
    'Less screen time': 'Coffee on the back step, looking at whatever the sky is doing',
    Unwind: 'Boots off after the night shift, five minutes flat on the hall floor',
    'Find some peace': 'During the first feed, count her breaths instead of scrolling',
    'Be present': 'Watch the patch of sun on the wall until it reaches the light switch',
    'Ground myself': 'Notice each place the chair is holding me, from the shoulders down',
    'Switch off': 'From this stop to the bridge, earphones out and hands in my lap',
    'Listen to my body': 'Still under the covers, find what is warm, what is cold, what is tight',
    'Start calmly': 'One glass of water at the table, in sips, with the laptop shut',
    'Just be': 'A hand on my ribs for two minutes, feeling them go out and come back',
  }),
  moveRestore: toPairs({
    'Get things done': 'Move: ring the dentist at half eight. Restore: a bath with the door locked',
    'Work, then relax': 'Move: send the overdue invoice. Restore: one side of a record, lying down',
    'Revise, then chill':
      'Move: one past paper question, timed. Restore: a kickabout behind the halls at five',
    'Job hunt, unwind':
      'Move: ask my old supervisor for a reference. Restore: make soup with the radio on',
    'Tidy up, rest':
      'Move: take the bag by the door to the charity shop. Restore: a chapter in the big chair',
    'Sort my life out':
      'Move: fill in page one of the housing form. Restore: a video call home, in my own language',
    'Exercise, self-care':
      'Move: pump up the bike tyres. Restore: lunch on the church wall, away from my desk',
    'Cope better':
      'Move: ask my brother to take Dad on Saturday. Restore: half an hour in the greenhouse',
    'Get through it': 'Move: order the repeat prescription. Restore: clean pillowcase, nap at two',
    'Money stuff, sleep':
      'Move: cancel the subscription I forgot I had. Restore: in bed by ten, phone in the kitchen',
    'Catch up, me time':
      'Move: book the nursery visit. Restore: when the baby sleeps, sit down and leave the dishes',
    'Make progress':
      'Move: write three rough lines of the speech. Restore: the long way home, past the allotments',
    'Survive the shift':
      'Move: put in my leave request before handover. Restore: take my whole break, outdoors',
    'Get out more': 'Move: put my name down for the choir. Restore: the jigsaw, while it’s light',
    'Fix things, recharge':
      'Move: email the landlord a photo of the leak. Restore: cards with the kids after tea',
    'Stop putting it off':
      'Move: type the first line of the apology. Restore: brush the dog until one of us is bored',
  }),
  line: toPairs({
    'Good day': 'Laughed so hard at lunch that I had to put my fork down',
    Tired: 'Ran out at three and spent the rest of the shift pretending I hadn’t',
    Busy: 'Answered forty emails and never touched the one thing I cared about',
    'Bad day': 'Snapped at my son over a wet towel. It wasn’t about the towel',
    'Not bad': 'Dreaded the appointment all week and it took eleven minutes',
    'Nothing much': 'Didn’t speak to anyone until the shop, and only minded a little',
    Stressful: 'Checked my balance four times, as if it might have changed',
    Productive: 'Finished the essay and wanted someone to tell',
    'Up and down': 'Mum knew me this morning and didn’t by teatime',
    'Bit low': 'Saw photos of the wedding back home and couldn’t eat my dinner',
    'All right': 'Skipped the walk, watched two episodes, don’t regret it',
    'Same as usual': 'The pain was there all day, but for an hour of the film I forgot',
    Annoying: 'Said yes when I meant no, then was cross with her for asking',
    Happy: 'Cycled home with the wind behind me and sang most of the way',
    Strange: 'Got the news I wanted and felt flat. Don’t know why yet',
    Quiet: 'Got two cups out again. Put one back, then had quite a nice afternoon',
  }),
};
