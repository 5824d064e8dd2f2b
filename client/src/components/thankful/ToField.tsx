import type { Morning } from '@morning/core/journal/schemas';
import { TEXT_LIMITS } from '@morning/core/text';
import { suggestPeople } from '@morning/core/thankful/people';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormField } from '@/components/ui/FormField';
import { Text } from '@/components/ui/Text';
import { usePeople } from '@/features/thankful/useThankYous';
import { PeopleChips } from './PeopleChips';

const MAX_SUGGESTIONS = 3;

type Props = {
  form: UseFormReturn<Morning>;
  name: `thankYous.${0 | 1 | 2}.to`;
  position: number;
  autoFocus: boolean;
  onFocus: () => void;
  onDone: () => void;
  onPicked: () => void;
};

export function ToField({ form, name, position, onDone, onPicked, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const typed = useWatch({ control: form.control, name });
  const suggestions = suggestPeople(usePeople().data ?? [], typed).slice(0, MAX_SUGGESTIONS);
  return (
    <View className="mt-2 flex-row gap-3 pl-3">
      <View className="h-12 justify-center">
        <Text variant="label" aria-hidden>
          {t('thankful.to.label')}
        </Text>
      </View>
      <View className="flex-1 gap-2">
        <FormField
          form={form}
          name={name}
          label={t('thankful.to.field', { position })}
          header={null}
          limit={TEXT_LIMITS.to}
          autoCapitalize="words"
          autoCorrect={false}
          onNext={onDone}
          {...props}
        />
        {/* They outlast the focus: closing them would move the field that was just tapped. */}
        <PeopleChips
          label={t('thankful.to.suggestions')}
          people={suggestions}
          onPick={(person) => {
            form.setValue(name, person.name);
            onPicked();
          }}
        />
      </View>
    </View>
  );
}
