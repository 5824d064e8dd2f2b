import { fold } from '@morning/core/thankful/fold';
import type { Person } from '@morning/core/thankful/people';
import type { ThankYouFilter } from '@morning/core/thankful/search';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { useThankYous } from '@/features/thankful/useThankYous';
import type { FoundDay } from '@/features/thankful/useThankYous';
import { ThankfulDayCard } from './ThankfulDayCard';
import { ThankYouFilters } from './ThankYouFilters';

const renderDay = ({ item }: { item: FoundDay }): ReactElement => <ThankfulDayCard day={item} />;

function NothingFound({ needle, person }: ThankYouFilter): ReactNode {
  const { t } = useTranslation();
  if (needle === '' && person === '') {
    return (
      <EmptyState
        icon="heart"
        title={t('thankful.list.empty')}
        body={t('thankful.list.emptyHint')}
      />
    );
  }
  return (
    <View role="status" aria-live="polite">
      <EmptyState
        icon="search"
        title={t('thankful.list.noMatch')}
        body={t(person ? 'thankful.list.noMatchForPersonHint' : 'thankful.list.noMatchHint')}
      />
    </View>
  );
}

export function ThankYouList(): ReactNode {
  const [search, setSearch] = useState('');
  const [person, setPerson] = useState<Person | null>(null);
  const found = useThankYous({ needle: fold(search), person: person?.key ?? '' });
  // The filters scroll with the list, which leaves room for it under a keyboard or large text.
  return (
    <FlashList
      ListHeaderComponent={
        <ThankYouFilters person={person} onSearch={setSearch} onPerson={setPerson} />
      }
      ListEmptyComponent={
        <Loaded query={found}>{({ filter }) => <NothingFound {...filter} />}</Loaded>
      }
      data={found.error ? undefined : found.data?.days}
      renderItem={renderDay}
      keyExtractor={({ date }) => date}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={found.loadMore}
      onEndReachedThreshold={2}
      showsVerticalScrollIndicator={false}
    />
  );
}
