import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useTheme } from '../../theme/ThemeProvider';
import { BackButton } from './BackButton';
import { OfflineBanner } from './OfflineBanner';

interface MapScreenProps {
  /** Fills the space above the panel, and continues 28 dp under its rounded corners. */
  map: ReactNode;
  /** Floats at the top right. */
  action?: ReactNode;
  /** Stays in view while the panel scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A full-screen map above a panel. */
export function MapScreen({ map, action, footer, children }: MapScreenProps): ReactNode {
  const { shadows } = useTheme();
  const top = useSafeAreaInsets().top + 8;
  const bottomInset = useBottomInset();

  return (
    <View className="flex-1 bg-surfaceVariant">
      <View className="-mb-7 flex-1">{map}</View>
      <View className="absolute left-4" style={{ top }}>
        <BackButton />
      </View>
      <View className="absolute right-4" style={{ top }}>
        {action}
      </View>
      <View
        className="max-h-[72%] gap-3 rounded-t-sheet bg-surface pt-5"
        style={[shadows.floating, { paddingBottom: bottomInset }]}
      >
        <OfflineBanner className="mx-4" />
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-3 px-4">
          {children}
        </ScrollView>
        {Boolean(footer) && <View className="gap-2 px-4">{footer}</View>}
      </View>
    </View>
  );
}
