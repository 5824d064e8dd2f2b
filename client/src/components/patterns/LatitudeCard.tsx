import type { LatitudeHistory } from '@morning/core/latitude';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { ActionRow } from '@/components/ui/ActionRow';
import { Button } from '@/components/ui/Button';
import { Card, CardHeader } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useLatitudeForm } from '@/features/patterns/useLatitudeForm';
import { formatDate } from '@/i18n/dates';
import { formatLatitude } from './format';
import { LatitudeQuestion } from './LatitudeQuestion';

type Props = { history: LatitudeHistory; autoFocus?: boolean };

export function LatitudeCard({ history, autoFocus }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useLatitudeForm(history);

  return (
    <Card>
      <CardHeader icon="map-pin" title={t('patterns.latitude.title')}>
        <View aria-live="polite">
          {form.current !== null && <Badge label={formatLatitude(form.current)} />}
        </View>
      </CardHeader>
      <Text variant="small" tone="quiet">
        {t('patterns.latitude.why')}
      </Text>
      <View className="flex-row flex-wrap items-start gap-2">
        <View className="grow basis-36">
          <TextField
            label={t('patterns.latitude.title')}
            header={null}
            placeholder={t('patterns.latitude.example')}
            multiline={false}
            // A decimal keypad may have no minus, no comma, or neither.
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            autoFocus={autoFocus}
            enterKeyHint="done"
            value={form.text}
            onChangeText={form.type}
            onSubmitEditing={form.submit}
            error={form.invalid ? t('patterns.latitude.invalid') : undefined}
          />
        </View>
        <Button
          variant="secondary"
          label={t('common.save')}
          spokenLabel={t('patterns.latitude.save')}
          onPress={form.submit}
        />
      </View>
      {form.notice && <Notice message={t(`patterns.latitude.${form.notice}`)} />}
      {history.length > 1 && (
        <View className="gap-1">
          {history.map(({ from, latitude }) => (
            <Text key={from} variant="small" tone="quiet">
              {from === null
                ? t('patterns.latitude.atFirst', { latitude: formatLatitude(latitude) })
                : t('patterns.latitude.since', {
                    latitude: formatLatitude(latitude),
                    date: formatDate(from, 'dayMonthYear'),
                  })}
            </Text>
          ))}
        </View>
      )}

      <ActionRow
        icon="navigation"
        label={t('patterns.latitude.locate')}
        busy={form.locating}
        onPress={form.locate}
      />
      {form.current !== null && (
        <ActionRow
          icon="x"
          label={t('patterns.latitude.removeInFull')}
          onPress={() => form.ask('remove')}
        />
      )}

      <LatitudeQuestion form={form} />
    </Card>
  );
}
