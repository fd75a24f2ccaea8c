import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { usePermission } from '../../hooks/queries/permissions';
import type { PermissionName } from '../../platform/types';

interface MissingPermissionNoticeProps extends Omit<ComponentProps<typeof Notice>, 'children'> {
  permission: PermissionName;
  /** "Open settings" replaces it once the system no longer shows its prompt. */
  requestLabel: string;
}

/** Renders nothing while the permission is granted. */
export function MissingPermissionNotice({
  permission,
  requestLabel,
  ...notice
}: MissingPermissionNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { status, requestPermission, openSettings } = usePermission(permission);
  if (status === undefined || status === 'granted') return null;

  const isBlocked = status === 'blocked';
  return (
    <Notice {...notice}>
      <Button
        label={isBlocked ? t('common.openSettings') : requestLabel}
        variant="outline"
        size="small"
        onPress={isBlocked ? openSettings : requestPermission}
      />
    </Notice>
  );
}
