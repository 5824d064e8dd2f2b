import type { Person } from '@morning/core/thankful/people';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Chip } from './Chip';
import { PeoplePicker } from './PeoplePicker';
import { SearchField } from './SearchField';

type Props = {
  person: Person | null;
  onSearch: (text: string) => void;
  onPerson: (person: Person | null) => void;
};

export function ThankYouFilters({ person, onSearch, onPerson }: Props): ReactNode {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  return (
    <View className="gap-2 pb-3">
      <View className="flex-row gap-2">
        <SearchField onSearch={onSearch} />
        <Pressable
          role="button"
          aria-label={t('thankful.list.byPerson')}
          aria-expanded={picking}
          onPress={() => setPicking(!picking)}
          className={`w-12 items-center justify-center rounded-control border active:opacity-70 ${picking ? 'border-leaf bg-tint' : 'border-field-edge bg-card'}`}
        >
          <Icon name="users" color={picking || person ? 'leaf' : 'text'} />
        </Pressable>
      </View>
      {person && (
        <Chip
          variant="chosen"
          label={t('history.day.to', { name: person.name })}
          spokenLabel={t('thankful.list.clearPerson', { name: person.name })}
          onPress={() => onPerson(null)}
        />
      )}
      {picking && (
        <PeoplePicker
          onPick={(picked) => {
            setPicking(false);
            onPerson(picked);
          }}
        />
      )}
    </View>
  );
}
