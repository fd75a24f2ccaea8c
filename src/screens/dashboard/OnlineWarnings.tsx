import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { MissingPermissionNotice } from '../../features/permissions/MissingPermissionNotice';
import { usePermission } from '../../hooks/queries/permissions';
import { useOwnPosition } from '../../hooks/useOwnPosition';
import type { Position } from '../../platform/types';

// The server stops listing a seller after 2 minutes without a ping.
const SIGNAL_TIMEOUT_MS = 45_000;

/** What would make an online seller miss orders. */
export function OnlineWarnings(): ReactNode {
  const isLocationPermitted = usePermission('location').status === 'granted';
  return (
    <>
      {isLocationPermitted && <NoSignalWarning />}
      <SilentOffersWarning />
    </>
  );
}

/** Also covers approximate location, which counts as granted but reports minutes apart. */
function NoSignalWarning(): ReactNode {
  const { t } = useTranslation();
  const { openSettings } = usePermission('location');
  const position = useOwnPosition();
  const [stalePosition, setStalePosition] = useState<Position | null>();

  useEffect(() => {
    const timer = setTimeout(() => setStalePosition(position), SIGNAL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [position]);

  if (position !== stalePosition) return null;
  return (
    <Notice
      tone="error"
      icon="navigate"
      title={t('dashboard.noSignal.title')}
      message={t('dashboard.noSignal.message')}
    >
      <Button
        label={t('common.openSettings')}
        variant="outline"
        size="small"
        onPress={openSettings}
      />
    </Notice>
  );
}

function SilentOffersWarning(): ReactNode {
  const { t } = useTranslation();
  return (
    <MissingPermissionNotice
      permission="notifications"
      tone="warning"
      icon="notifications-off"
      title={t('dashboard.silentOffers.title')}
      message={t('dashboard.silentOffers.message')}
      requestLabel={t('dashboard.silentOffers.action')}
    />
  );
}
