import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { usePermission } from '../../hooks/queries/permissions';

interface CameraPermissionProps {
  message: string;
  /** An alternative to the camera. */
  children: ReactNode;
}

/** Explains the camera permission before the system's prompt, and what to do after a refusal. */
export function CameraPermission({ message, children }: CameraPermissionProps): ReactNode {
  const { t } = useTranslation();
  const { status, requestPermission, openSettings } = usePermission('camera');
  const isRefused = status !== 'undetermined';
  const isBlocked = status === 'blocked';

  return (
    <EmptyState
      artwork="camera"
      tone={isRefused ? 'warning' : 'primary'}
      title={t(isRefused ? 'photos.permission.refusedTitle' : 'photos.permission.title')}
      message={isBlocked ? t('photos.permission.blockedMessage') : message}
    >
      {isBlocked ? (
        <Button label={t('common.openSettings')} onPress={openSettings} />
      ) : (
        <Button label={t('photos.permission.allow')} onPress={requestPermission} />
      )}
      {children}
    </EmptyState>
  );
}
