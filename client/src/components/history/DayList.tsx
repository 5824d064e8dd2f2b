import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { useHistory } from '@/features/history/useHistory';
import { DayRow } from './DayRow';

export function DayList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const history = useHistory();
  return (
    <Loaded query={history}>
      {(days) => (
        <FlashList
          data={days}
          keyExtractor={({ date }) => date}
          renderItem={({ item }) => <DayRow day={item} />}
          onEndReached={history.loadMore}
          onEndReachedThreshold={1}
          // Otherwise a new day is added above the top edge, out of sight.
          maintainVisibleContentPosition={{ disabled: true }}
          showsVerticalScrollIndicator={false}
          ListEmptyComponent={
            <EmptyState icon="book-open" title={t('history.empty')} body={t('history.emptyHint')}>
              <Button
                variant="secondary"
                label={t('history.toToday')}
                onPress={() => navigation.navigate('Tabs', { screen: 'Today' })}
              />
            </EmptyState>
          }
        />
      )}
    </Loaded>
  );
}
