import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingPermissionNotice } from '../../features/permissions/MissingPermissionNotice';

/** For a seller whose location permission was revoked or has lapsed during a delivery. */
export function LocationOffNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <MissingPermissionNotice
      permission="location"
      tone="error"
      icon="location"
      title={t('delivery.locationOff.title')}
      message={t('delivery.locationOff.message')}
      requestLabel={t('delivery.locationOff.allow')}
    />
  );
}
