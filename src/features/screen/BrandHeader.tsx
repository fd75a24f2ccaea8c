import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '../../components/Gradient';

interface BrandHeaderProps {
  /** The layout and bottom padding of the content. */
  className: string;
  children: ReactNode;
}

/** The orange header, which extends under the status bar. */
export function BrandHeader({ className, children }: BrandHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View className="overflow-hidden rounded-b-header" style={{ paddingTop: insets.top }}>
      {isFocused && <StatusBar style="light" />}
      <View className="absolute inset-0 overflow-hidden">
        <Gradient name="header" />
        <View className="absolute -left-16 -top-32 h-56 w-56 rounded-full bg-gradientHighlight" />
        <View className="absolute -right-20 top-12 h-56 w-56 rounded-full bg-gradientHighlight" />
      </View>
      <View className={`px-4 pt-2 ${className}`}>{children}</View>
    </View>
  );
}
