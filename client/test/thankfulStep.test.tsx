import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { THANKFUL_EXAMPLES } from '@/content/thankfulExamples';
import { morningOf } from '../../testing/thankfulDays';
import {
  fillRitual,
  findButton,
  findField,
  launch,
  openTab,
  press,
  relaunch,
  settle,
  storedRecords,
  TODAY,
  type,
} from './support/app';

const openRitual = () => press(/^Morning Ritual/);
const example = () => screen.getByTestId('example-concrete').props.children;
const examplesOf = (lens) => THANKFUL_EXAMPLES[lens].map(({ concrete }) => concrete);
const lastFocused = () => TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label'];

async function send(name, event) {
  fireEvent(await findField(name), event);
  await settle();
}

async function finishedThankYous() {
  const records = await storedRecords();
  const { versions } = records.find(({ kind, key }) => kind === 'morning' && key === TODAY);
  return versions[0].body.thankYous;
}

test('a screen reader hears each lens, and Return leads through the step', async () => {
  await launch();
  await openRitual();
  const lenses = ['A near miss', 'A place', 'Someone you will never meet'];
  for (const [index, lens] of lenses.entries()) {
    const name = `Thank-you ${index + 1}`;
    expect(await findButton(`${lens}: swap lens ${index + 1}`)).toBeOnTheScreen();
    expect(await findField(name)).toHaveProp('accessibilityHint', `Optional lens: ${lens}`);
    await type(name, 'tea');
    await send(name, 'submitEditing');
    if (index < 2) expect(lastFocused()).toBe(`Thank-you ${index + 2}`);
  }
  expect(await screen.findByText('Step 2 of 4')).toBeOnTheScreen();
});

test('the example follows the focus, and repeats only once its lens is used up', async () => {
  await launch();
  const seen = [];
  for (let visit = 0; visit < 2; visit += 1) {
    await openRitual();
    await send('Thank-you 2', 'focus');
    seen.push(example());
    for (let more = 0; more < 3; more += 1) {
      await press('Another example');
      seen.push(example());
    }
    expect(await findField('Thank-you 2')).toHaveDisplayValue('');
    await relaunch();
  }
  expect(seen.sort()).toEqual(examplesOf('place').sort());
});

test('a swapped lens outlasts a restart, and Settings turns lenses off', async () => {
  await launch();
  await openRitual();
  await press('A place: swap lens 2');
  expect(examplesOf('pastSelf')).toContain(example());
  await relaunch();
  await openRitual();
  expect(await findButton('Your past self: swap lens 2')).toBeOnTheScreen();

  await press('Close');
  await openTab('Settings');
  await press('Daily lenses', 'switch');
  await openTab('Today');
  await openRitual();
  expect(Object.keys(THANKFUL_EXAMPLES).flatMap(examplesOf)).toContain(example());
  expect(screen.queryByRole('button', { name: /swap lens/ })).toBeNull();
});

test('a name is asked for, suggested, removed, or stored as typed', async () => {
  await launch({ records: [morningOf('2027-01-05', [['soup', 'José']])] });
  await openRitual();
  expect(screen.queryByLabelText(/^To, /)).toBeNull();
  for (const position of [1, 2, 3]) {
    await press(`To someone, for number ${position}`);
    await type(`To, for number ${position}`, position === 1 ? 'jos' : 'mum ');
  }
  await press('José');
  await press('Remove name, for number 3');
  await fillRitual();
  expect((await finishedThankYous()).map(({ to }) => to)).toEqual(['José', 'mum ', '']);
});

test('Finish returns to a name that is over its limit', async () => {
  await launch();
  await openRitual();
  await press('To someone, for number 2');
  await type('To, for number 2', 'n'.repeat(81));
  await fillRitual();
  expect(await screen.findByText('1 character over the limit of 80')).toBeOnTheScreen();
  expect(lastFocused()).toBe('To, for number 2');
});

test('one word and a rich entry leave the same screen, apart from the text', async () => {
  await launch();
  await openRitual();
  async function screenWith(text) {
    for (const position of [1, 2, 3]) await type(`Thank-you ${position}`, text);
    const tree = JSON.stringify(screen.toJSON(), (key, value) =>
      key === 'props' ? Object.entries(value).filter(([, prop]) => !prop?.$$typeof) : value,
    );
    expect(tree).toContain(text);
    return tree.replaceAll(text, '');
  }
  expect(await screenWith('My sister stayed on the phone while I read it all. '.repeat(8))).toBe(
    await screenWith('coffee'),
  );
});
