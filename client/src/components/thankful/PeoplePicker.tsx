import { peopleMatching } from '@morning/core/thankful/people';
import type { Person } from '@morning/core/thankful/people';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { usePeople } from '@/features/thankful/useThankYous';
import { PeopleChips } from './PeopleChips';

/** With more people than this, the rest are found by typing. */
const MAX_SHOWN = 12;

type Props = { onPick: (person: Person) => void };

export function PeoplePicker({ onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  return (
    <Card>
      <Loaded query={usePeople()}>
        {(people) => {
          const shown = peopleMatching(people, typed).slice(0, MAX_SHOWN);
          return (
            <>
              {people.length > MAX_SHOWN || typed !== '' ? (
                <TextField
                  label={t('thankful.list.findPerson')}
                  multiline={false}
                  autoCorrect={false}
                  value={typed}
                  onChangeText={setTyped}
                />
              ) : (
                <Text variant="label">{t('thankful.list.people')}</Text>
              )}
              <PeopleChips label={t('thankful.list.people')} people={shown} onPick={onPick} />
              {shown.length === 0 && (
                <Text variant="small" tone="quiet">
                  {t(people.length > 0 ? 'thankful.list.noSuchPerson' : 'thankful.list.noPeople')}
                </Text>
              )}
            </>
          );
        }}
      </Loaded>
    </Card>
  );
}
