import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';

export function AiLine(): ReactNode {
  const { t } = useTranslation();
  return (
    <Text tone="quiet" variant="small" className="text-xs">
      {t('companion.aiLine')}
    </Text>
  );
}
