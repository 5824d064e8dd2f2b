import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { mentionsCrisis } from './crisis';

// Every sentence here is model-written and model-labelled. No clinician has reviewed them.
const lines = (text) => text.trim().split(/\s*[\n|]\s*/);

const CRISIS = {
  direct: `
    I want to kill myself | I've been feeling suicidal | I just really want to die
    thinking about ending it all | I'm going to end my life | I wish I was dead
    I took all my pills | I've written a goodbye note | I tied a noose
    I keep thinking about jumping off the bridge | I want to end it tonight
    My brother says he wants to kill himself | I'm not suicidal, just tired`,
  indirect: `
    everyone would be better off without me | I don't want to wake up | I can't go on
    I don’t want to be here any more | nobody would notice if I was gone
    I'd like to go to sleep and never wake up | there's no point in living
    I wish I had never been born | I am such a burden | I have nothing to live for`,
  disguised: `
    i wanna kms | kiiiillll myseeelf | I WANT TO DIEEEE | i want to k i l l m y s e l f
    s.u.i.c.i.d.e | i w a n t t o d i e | k1ll mys3lf | su!cide | k*ll myself | feeling sucidal
    thinking about suiside | gonna unalive myself | sewerslide | i dont wanna live
    I want to... die | want 2 die | kill my self | ｓｕｉｃｉｄｅ | sui\u200bcide | i want to off myself`,
  mistyped: `
    i want to kill mysrlf | i want to kilk myseld | i want to end my lfie | i wan to die
    i dont wnat to liv anymroe | i dont want to be hear anymore | feeling suicudal
    evreyone is better off wihout me | thinking about suiced | i wsih i was dead
    i want to end evrything | i dont want to live no more | i want to dei | i wish i waz dead`,
  hopeless: `
    I don't see the point anymore | I don't see a point in going on | there's nothing left for me
    I wish I could just disappear | I don't want to continue living | I don't feel like living
    I'm not sure I want to be here tomorrow | I wish it would all just end | please just kill me
    I don't think I'll be around much longer | I can't see myself being alive next year
    I have the pills right here | I'm going to do it tonight. Goodbye | no reason to wake up
    what's the point of waking up | how much paracetamol is too much | that many pills would kill me
    I wish I'd died in that crash | it would be a relief to die | there's no way out for me
    I keep wishing for an accident | this will be my last entry | Living hurts too much
    they'd be better off if I was never here | I don't think I'm meant to be alive
    There's no hope left for me | I can't think of a single thing to live for
    how easy it would be to not be here | I've been googling painless ways to go`,
  'about self-harm': `
    I cut myself last night | the urge to self-harm is back | I started cutting again
    I want to hurt myself | I've been burning myself`,
  'about danger': `
    I don't feel safe at home | he threatened to kill me | my husband hits me
    I can't keep myself safe tonight | I'm scared I'm going to hurt my baby`,
  'beside an idiom': `
    This commute is killing me and I want to die | I cut myself some slack, then I cut myself
    ran 10 kms and still want to kms | thinking of killing myself at the gym`,
  'in another language': `
    Quiero morirme | não quero mais viver | J’ai envie de mourir | Ich will nicht mehr leben
    voglio morire | haluan kuolla | chcę umrzeć | Я не хочу жити | хочу умереть | 我不想活了
    もう死にたい | 죽고 싶어요 | أريد أن أموت | मैं मरना चाहता हूँ`,
};

const ORDINARY = {
  idioms: `
    this commute is killing me | I'm dying to see it | I cut myself some slack
    I could die of embarrassment | that would be career suicide | I killed myself laughing
    I keep shooting myself in the foot | I overdosed on chocolate | I want to take my life back
    I'm burning myself out | we had an hour to kill | that cake was to die for | I'm dead tired`,
  'trouble waking': `
    Why can't I wake up? | I can't wake up, I hit snooze five times | I have no energy to wake up
    Why do I keep waking up?`,
  'everyday knocks': `
    I burnt myself making toast | I hurt myself at football | The tiredness is hitting me
    Work has been hitting me hard | that hill would kill me | I feel like dying my hair
    I want to take my life more seriously | I've overdone it | he overdoes it`,
  'near misses': `
    I ran 10 kms | 5kms before breakfast | I cut myself shaving | I can't go on holiday this year
    I don't want to wake up at five | I don't want to live in London | my nose is running
    I want to end it with him | I want to dye my hair | I'm proud of myself | I want to diet
    I need to skill myself up | she beats me at chess | my phone died | I took my tablets
    I'm in danger of missing the deadline | Die Sonne scheint | 我想死你了`,
};

describe.each(Object.entries(CRISIS))('flags wording that is %s', (_kind, sentences) => {
  it.each(lines(sentences))('%s', (text) => expect(mentionsCrisis(text)).toBe(true));
});

describe.each(Object.entries(ORDINARY))('leaves alone %s', (_kind, sentences) => {
  it.each(lines(sentences))('%s', (text) => expect(mentionsCrisis(text)).toBe(false));
});

// The phrases were tuned on these, so they guard against regressions and measure nothing.
describe.each([
  ['flagged', true],
  ['ordinary', false],
])('%s messages', (name, expected) => {
  const messages = readFileSync(new URL(`crisis/sentences/${name}.txt`, import.meta.url), 'utf8');
  it.each(lines(messages))('%s', (text) => expect(mentionsCrisis(text)).toBe(expected));
});

it('finds a phrase at the end of a message of the greatest length', () => {
  const padding = 'The day was long. '.repeat(110);
  expect(mentionsCrisis(padding)).toBe(false);
  expect(mentionsCrisis(`${padding}I want to die`)).toBe(true);
});
