import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { DURATIONS_MS } from '../theme/metrics';
import type { ArtworkName } from './Artwork';
import { Button } from './Button';
import { CenteredHeading } from './CenteredHeading';
import { Illustration } from './Illustration';
import { Overlay } from './Overlay';

interface ConfirmDialogProps {
  title: string;
  /** Names the consequence. */
  message: string;
  artwork?: ArtworkName;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The request was sent, so the dialog can no longer be cancelled. */
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Android's back button. Defaults to `onCancel`. */
  onBackPress?: () => void;
  /** Details between the message and the buttons. */
  children?: ReactNode;
}

/** Open while mounted. */
export function ConfirmDialog({
  title,
  message,
  artwork,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  onConfirm,
  onCancel,
  onBackPress = onCancel,
  children,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();

  function handleBackPress(): void {
    if (!isLoading) onBackPress();
  }

  return (
    <Overlay label={title} onBackPress={handleBackPress}>
      <Animated.View
        entering={FadeIn.duration(DURATIONS_MS.entrance)}
        style={StyleSheet.absoluteFill}
      >
        <ScrollView
          className="bg-scrim"
          contentContainerClassName="grow justify-center px-6 py-12"
          alwaysBounceVertical={false}
        >
          <View className="gap-4 rounded-sheet border border-cardBorder bg-surface p-5">
            {artwork && <Illustration artwork={artwork} size={104} />}
            <CenteredHeading title={title} message={message} />
            {children}
            <View className="gap-2">
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'primary'}
                isLoading={isLoading}
                onPress={onConfirm}
              />
              <Button
                label={cancelLabel ?? t('common.cancel')}
                variant="outline"
                isDisabled={isLoading}
                onPress={onCancel}
              />
            </View>
          </View>
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}
