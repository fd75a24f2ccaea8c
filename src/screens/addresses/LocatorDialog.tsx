import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { Locator } from './useLocator';

interface LocatorDialogProps {
  locator: Locator;
  /** Names the way to continue without the phone's position. */
  alternativeLabel: string;
  onAlternative?: () => void;
}

export function LocatorDialog({
  locator: { prompt, acceptPrompt, dismissPrompt },
  alternativeLabel,
  onAlternative,
}: LocatorDialogProps): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  if (!prompt || !isFocused) return null;

  return (
    <ConfirmDialog
      artwork="map"
      title={t(`addresses.location.${prompt}.title`)}
      message={t(`addresses.location.${prompt}.message`)}
      confirmLabel={t(`addresses.location.${prompt}.action`)}
      cancelLabel={alternativeLabel}
      onConfirm={acceptPrompt}
      onBackPress={dismissPrompt}
      onCancel={() => {
        dismissPrompt();
        onAlternative?.();
      }}
    />
  );
}
