import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useOpenOrders } from '../../hooks/queries/orders';
import { usePermission } from '../../hooks/queries/permissions';
import { useIsConnected } from '../../hooks/useIsConnected';
import { isOrderActive } from '../../services/api/orderStatus';
import type { SellerProfile } from '../../services/api/schema';
import { useTheme } from '../../theme/ThemeProvider';
import { BlockerPanel, findBlocker } from './BlockerPanel';
import { OnlineSwitch } from './OnlineSwitch';
import { useOnlineToggle } from './useOnlineToggle';

export function AvailabilityCard({ profile }: { profile: SellerProfile }): ReactNode {
  const { t } = useTranslation();
  const { shadows } = useTheme();
  const isConnected = useIsConnected();
  const locationStatus = usePermission('location').status;
  const hasActiveOrder = useOpenOrders().data?.some(isOrderActive);
  const [hasJustGoneOnline, setHasJustGoneOnline] = useState(false);
  const { setOnline, isPending } = useOnlineToggle(setHasJustGoneOnline);

  const blocker = findBlocker(profile, locationStatus);
  const canGoOnline = !blocker && locationStatus === 'granted';

  function getHint(): string {
    if (!isConnected) return t('dashboard.availability.hints.disconnected');
    if (!profile.online) return t(`dashboard.availability.hints.${blocker ? 'blocked' : 'ready'}`);
    if (blocker) return t('dashboard.availability.hints.unlisted');
    return t(`dashboard.availability.hints.${hasActiveOrder ? 'delivering' : 'waiting'}`);
  }

  return (
    <View className="rounded-sheet bg-surface" style={shadows.card}>
      <OnlineSwitch
        isOnline={profile.online}
        hint={getHint()}
        isPending={isPending}
        isDisabled={!isConnected || (!profile.online && !canGoOnline)}
        onChange={setOnline}
      />
      {blocker && <BlockerPanel blocker={blocker} />}
      {hasJustGoneOnline && <NotificationDialog onClose={() => setHasJustGoneOnline(false)} />}
    </View>
  );
}

/** Explains the system's prompt. It renders nothing when that prompt cannot appear. */
function NotificationDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { status, requestPermission } = usePermission('notifications');
  if (!isFocused || (status !== 'undetermined' && status !== 'denied')) return null;

  return (
    <ConfirmDialog
      artwork="bell"
      title={t('dashboard.notificationDialog.title')}
      message={t('dashboard.notificationDialog.message')}
      confirmLabel={t('dashboard.notificationDialog.action')}
      cancelLabel={t('common.notNow')}
      onConfirm={() => void requestPermission().then(onClose)}
      onCancel={onClose}
    />
  );
}
