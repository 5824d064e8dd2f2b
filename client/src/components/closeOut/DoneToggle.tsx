import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Text } from '@/components/ui/Text';

type Props = {
  label: string;
  text: string;
  value: boolean | null;
  onChange: (value: boolean | null) => void;
};

export function DoneToggle({ label, text, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const question = t('ritual.closeOut.happened', { item: label });
  return (
    <Card className="flex-row flex-wrap items-center">
      <View className="shrink grow basis-[8rem] native:basis-[fontScale(128)] gap-0.5">
        <Text variant="label">{question}</Text>
        <Text>{text}</Text>
      </View>
      <ChoiceGroup
        label={question}
        choices={[
          { value: true, label: t('common.yes') },
          { value: false, label: t('common.no') },
        ]}
        value={value}
        onChange={onChange}
        onClear={() => onChange(null)}
      />
    </Card>
  );
}
