import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

type Props = {
  open: boolean;
  title: string;
  body?: string;
  /** Called by the last button, Escape and Android's Back. */
  onDismiss: () => void;
  dismissLabel?: string;
  /** Further text, and the buttons for the choices. */
  children?: ReactNode;
};

export function Dialog({ open, title, body, onDismiss, dismissLabel, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();

  useEffect(() => {
    // On iOS the keyboard would stay up, over the answers.
    if (open && Platform.OS !== 'web') Keyboard.dismiss();
  }, [open]);

  if (!open) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <View className="flex-1 bg-scrim" style={{ paddingTop: top, paddingBottom: bottom }}>
        <ScrollView contentContainerClassName="grow items-center justify-end p-4 sm:justify-center">
          <Card className="w-full max-w-120">
            <Text variant="heading">{title}</Text>
            {body && <Text tone="quiet">{body}</Text>}
            {children}
            <Button
              variant="secondary"
              label={dismissLabel ?? t('common.cancel')}
              onPress={onDismiss}
            />
          </Card>
        </ScrollView>
      </View>
    </Modal>
  );
}
