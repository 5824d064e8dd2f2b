import type { Person } from '@morning/core/thankful/people';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from './Chip';

type Props = { label: string; people: Person[]; onPick: (person: Person) => void };

export function PeopleChips({ label, people, onPick }: Props): ReactNode {
  if (people.length === 0) return null;
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
      {people.map((person) => (
        <Chip key={person.key} label={person.name} onPress={() => onPick(person)} />
      ))}
    </View>
  );
}
