import { useIsFocused, useNavigation, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';

interface DiscardGuardProps {
  hasChanges: boolean;
  onDiscard?: () => void;
}

/** Asks before the user goes back from unsaved input. After a save, leave with `popTo` or `replace`. */
export function DiscardGuard({ hasChanges, onDiscard }: DiscardGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  useBackInterceptor(hasChanges, setBlockedAction);

  if (!blockedAction || !isFocused) return null;
  return (
    <ConfirmDialog
      isDestructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => {
        onDiscard?.();
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
