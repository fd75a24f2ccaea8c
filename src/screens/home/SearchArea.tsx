import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePlatform } from '../../platform/PlatformContext';
import { CODE_ROW_HEIGHT } from './HomeHeader';
import { RadiusSlider } from './RadiusSlider';
import { SellerMap, type SellerMapProps } from './SellerMap';

/** The map, where the build has one, and the radius slider. */
export function SearchArea(props: Omit<SellerMapProps, 'MapView'>): ReactNode {
  const { MapView } = usePlatform();
  return (
    <View style={{ paddingTop: CODE_ROW_HEIGHT }}>
      {MapView ? <SellerMap MapView={MapView} {...props} /> : <View className="h-11" />}
      <RadiusSlider />
    </View>
  );
}
