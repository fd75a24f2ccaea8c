import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useIsConnected } from '../../hooks/useIsConnected';
import { useSessionStore } from '../../stores/session';

/** Renders nothing while the phone is connected. */
export function OfflineBanner({ className = '' }: { className?: string }): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const role = useSessionStore((state) => state.session?.user.role);
  if (isConnected) return null;

  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      className={`flex-row items-center gap-2 rounded-tile bg-text px-3.5 py-2.5 ${className}`}
    >
      <Icon name="cloud-offline" size={18} color="surface" />
      <Text variant="captionStrong" color="surface" className="flex-1">
        {t(`common.offlineBanner.${role ?? 'signedOut'}`)}
      </Text>
    </View>
  );
}
