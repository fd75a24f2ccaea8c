import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { usePermission } from '../../hooks/queries/permissions';

/** For a seller whose location permission was revoked or has lapsed during a delivery. */
export function LocationOffNotice(): ReactNode {
  const { t } = useTranslation();
  const { status, requestPermission, openSettings } = usePermission('location');
  if (status === undefined || status === 'granted') return null;

  const isBlocked = status === 'blocked';
  return (
    <Notice
      tone="error"
      icon="location"
      title={t('delivery.locationOff.title')}
      message={t('delivery.locationOff.message')}
    >
      <Button
        label={t(isBlocked ? 'common.openSettings' : 'delivery.locationOff.allow')}
        variant="outline"
        size="small"
        onPress={isBlocked ? openSettings : requestPermission}
      />
    </Notice>
  );
}
