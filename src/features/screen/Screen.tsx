import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../components/Text';
import { useIsTabScreen } from '../../hooks/useBottomInset';
import { BackButton } from './BackButton';
import { OfflineBanner } from './OfflineBanner';

interface ScreenProps {
  title?: string;
  /** Replaces the back button and the title. */
  leading?: ReactNode;
  /** At the right of the title. */
  action?: ReactNode;
  /** Replaces the back button's default action. */
  onBack?: () => void;
  /** Usually a ScreenScroll, a ScreenList or a QueryContent around one. */
  children: ReactNode;
}

/** The safe area, header and offline banner. A tab gets a large title and no back button. */
export function Screen({ title, leading, action, onBack, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isTabScreen = useIsTabScreen();

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="min-h-[60px] flex-row items-center gap-3 px-4 py-2">
        {!leading && !isTabScreen && <BackButton onPress={onBack} />}
        <View className="flex-1">
          {leading}
          {title !== undefined && (
            <Text role="heading" variant={isTabScreen ? 'headline' : 'title'} numberOfLines={2}>
              {title}
            </Text>
          )}
        </View>
        {action}
      </View>
      <OfflineBanner className="mx-4 mb-2" />
      {children}
    </View>
  );
}
