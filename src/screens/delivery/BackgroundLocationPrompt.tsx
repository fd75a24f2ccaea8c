import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { usePermission } from '../../hooks/queries/permissions';
import { usePreferencesStore } from '../../stores/preferences';

function dismissPrompt(): void {
  usePreferencesStore.setState({ hasSeenBackgroundLocationPrompt: true });
}

/** Explains background location once, at the first delivery. No answer blocks the delivery. */
export function BackgroundLocationPrompt(): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const foreground = usePermission('location');
  const background = usePermission('backgroundLocation');
  const hasSeenPrompt = usePreferencesStore((state) => state.hasSeenBackgroundLocationPrompt);
  // The system grants background access only after foreground access.
  const canRequest =
    foreground.status === 'granted' &&
    (background.status === 'undetermined' || background.status === 'denied');
  if (hasSeenPrompt || !canRequest || !isFocused) return null;

  function handleConfirm(): void {
    dismissPrompt();
    void background.requestPermission();
  }

  return (
    <ConfirmDialog
      artwork="map"
      title={t('delivery.backgroundLocation.title')}
      message={t('delivery.backgroundLocation.message')}
      confirmLabel={t('common.continue')}
      cancelLabel={t('common.notNow')}
      onConfirm={handleConfirm}
      onCancel={dismissPrompt}
    />
  );
}
