import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import type { IconTileProps } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { usePermission } from '../../hooks/queries/permissions';
import { useOpenTab } from '../../hooks/useOpenTab';
import type { PermissionStatus } from '../../platform/types';
import type { SellerProfile } from '../../services/api/schema';

const BLOCKER_ICONS = {
  draft: { icon: 'id-card', tone: 'primary' },
  pending_review: { icon: 'hourglass', tone: 'warning' },
  rejected: { icon: 'alert-circle', tone: 'error' },
  overdueBill: { icon: 'wallet', tone: 'error' },
  locationNotGranted: { icon: 'location', tone: 'info' },
  locationBlocked: { icon: 'location', tone: 'warning' },
} satisfies Record<string, IconTileProps>;

type Blocker = keyof typeof BLOCKER_ICONS;

/** The first reason for which the seller cannot be online. */
export function findBlocker(
  { verification, billingBlocked }: SellerProfile,
  locationStatus: PermissionStatus | undefined,
): Blocker | null {
  if (verification !== 'approved') return verification;
  if (billingBlocked) return 'overdueBill';
  if (locationStatus === undefined || locationStatus === 'granted') return null;
  return locationStatus === 'blocked' ? 'locationBlocked' : 'locationNotGranted';
}

/** Says why the toggle is disabled, and offers the fix. */
export function BlockerPanel({ blocker }: { blocker: Blocker }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const locationPermission = usePermission('location');

  function fixBlocker(): void {
    if (blocker === 'locationNotGranted') void locationPermission.requestPermission();
    else if (blocker === 'locationBlocked') void locationPermission.openSettings();
    else if (blocker === 'overdueBill') openTab('Bill');
    else navigation.navigate('VerificationStatus');
  }

  return (
    <View className="gap-3 p-4">
      <ListRow
        {...BLOCKER_ICONS[blocker]}
        title={t(`dashboard.blockers.${blocker}.title`)}
        subtitle={t(`dashboard.blockers.${blocker}.message`)}
      />
      <Button
        label={t(`dashboard.blockers.${blocker}.action`)}
        variant={blocker === 'pending_review' ? 'tonal' : 'primary'}
        size="small"
        onPress={fixBlocker}
      />
    </View>
  );
}
