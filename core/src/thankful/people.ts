import { fold, foldCase } from './fold';

/** `name` is the spelling used most, exactly as it was typed. */
export type Person = { key: string; name: string; count: number };

/** What two spellings of one name share. Accents count here: Hà and Hạ are two people. */
export function personKey(name: string): string {
  return foldCase(name.normalize('NFKC'))
    .normalize('NFC')
    .replace(/[‘’ʼ]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/** The most thanked first. `uses` counts each spelling, and its order settles ties. */
export function groupPeople(uses: Map<string, number>): Person[] {
  const people = new Map<string, Person>();
  for (const [name, count] of uses) {
    const key = personKey(name);
    const person = people.get(key) ?? { key, name, count: 0 };
    person.count += count;
    if (count > uses.get(person.name)!) person.name = name;
    people.set(key, person);
  }
  return [...people.values()].sort((a, b) => b.count - a.count);
}

/** Those whose name holds what was typed, the ones that begin with it first. */
export function peopleMatching(people: Person[], typed: string): Person[] {
  const needle = fold(typed);
  const places = people.map(({ name }) => fold(name).indexOf(needle));
  return [
    ...people.filter((_, index) => places[index] === 0),
    ...people.filter((_, index) => places[index]! > 0),
  ];
}

/** Names to offer under a "To" field. There are none once it holds a known name. */
export function suggestPeople(people: Person[], typed: string): Person[] {
  const typedKey = personKey(typed);
  return people.some(({ key }) => key === typedKey) ? [] : peopleMatching(people, typed);
}
