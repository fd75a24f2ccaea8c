import { useEffect } from 'react';
import { i18n } from '../i18n/i18n';
import { isOrderActive } from '../services/api/orderStatus';
import { showToast } from '../services/feedback';
import { useOpenOrders } from './queries/orders';
import { usePermission } from './queries/permissions';
import { useSellerProfile } from './queries/sellerProfile';
import { useIsAppInForeground } from './useIsAppInForeground';
import { useServices } from './useServices';

/**
 * Runs the location task while the server has the seller online or on a delivery: after the online
 * toggle, and again after a restart.
 */
export function useLocationReporting(): void {
  const { locationReporter } = useServices();
  const isInForeground = useIsAppInForeground();
  const isPermitted = usePermission('location').status === 'granted';
  const isOnline = useSellerProfile().data?.online ?? false;
  const hasActiveOrder = useOpenOrders().data?.some(isOrderActive) ?? false;
  const shouldReport = isPermitted && (isOnline || hasActiveOrder);

  useEffect(() => {
    if (!shouldReport) {
      void locationReporter.stopReporting();
    } else if (isInForeground) {
      // Android refuses to start a foreground service from the background.
      locationReporter
        .startReporting({ hasActiveOrder })
        .catch(() => showToast('error', i18n.t('dashboard.locationFailed')));
    }
  }, [locationReporter, shouldReport, hasActiveOrder, isInForeground]);
}
