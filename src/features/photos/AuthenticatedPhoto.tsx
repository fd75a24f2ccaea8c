import { Image } from 'expo-image';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { usePlatform } from '../../platform/PlatformContext';
import { useSessionStore } from '../../stores/session';
import { useTheme } from '../../theme/ThemeProvider';

export interface ServerPhoto {
  /** A path of the API, such as an order's `proofPath`. */
  path: string;
  label: string;
}

interface AuthenticatedPhotoProps extends ServerPhoto {
  contentFit?: 'cover' | 'contain';
  /** Drawn over the photo once it has loaded. */
  children?: ReactNode;
}

/** A private photo that fills its parent. It is never cached, so no copy outlasts the session. */
export function AuthenticatedPhoto({
  path,
  label,
  contentFit = 'cover',
  children,
}: AuthenticatedPhotoProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { apiUrl } = usePlatform();
  const token = useSessionStore((state) => state.session?.token);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const source = useMemo(
    () => ({ uri: apiUrl + path, headers: { Authorization: `Bearer ${token}` } }),
    [apiUrl, path, token],
  );

  if (status === 'failed') return <LoadFailure onRetry={() => setStatus('loading')} />;
  return (
    <View className="absolute inset-0 items-center justify-center">
      <Image
        accessible
        accessibilityLabel={label}
        source={source}
        cachePolicy="none"
        allowDownscaling={false}
        contentFit={contentFit}
        style={StyleSheet.absoluteFill}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
      />
      {status === 'loading' ? (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      ) : (
        children
      )}
    </View>
  );
}

function LoadFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="absolute inset-0 items-center justify-center bg-surfaceVariant px-2">
      <Icon name="image-outline" size={28} color="textMuted" />
      <Text variant="caption" color="textMuted" className="pt-1 text-center">
        {t('photos.loadFailed')}
      </Text>
      <TextButton label={t('common.tryAgain')} onPress={onRetry} />
    </View>
  );
}
