import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Line, Path, Svg } from 'react-native-svg';
import { Artwork } from '../../components/Artwork';
import { useIsShortScreen } from '../../theme/screenSize';
import { useTheme } from '../../theme/ThemeProvider';

/** At this distance or more, the scooter is at the left edge. */
const ROAD_LENGTH_KM = 1;

const SKYLINE_PATH =
  'M0 240V120h34V70h46v80h22V40h20V22h8v18h22v96h26V96h50v64h20V58h52v62h24V84h42v56h24v100z';
const CLOUDS_PATH =
  'M28 16a14 14 0 0 1 2-28 24 24 0 0 1 46-6 17 17 0 0 1 6 34zM282 20a11 11 0 0 1 2-22 19 19 0 0 1 36-5 14 14 0 0 1 5 27z';

/** Replaces the map in a build without one. The scooter nears the house as `distanceKm` falls. */
export function RouteIllustration({
  distanceKm = ROAD_LENGTH_KM,
}: {
  distanceKm?: number;
}): ReactNode {
  const size = useIsShortScreen() ? 72 : 128;
  const remainingFraction = Math.min(distanceKm / ROAD_LENGTH_KM, 1);

  return (
    <View aria-hidden className="flex-1 bg-primaryContainer">
      <Street />
      <View className="absolute inset-x-3 bottom-16 flex-row">
        <View style={{ flex: 1 - remainingFraction }} />
        <View className="top-5">
          <Artwork name="scooter" size={size} />
        </View>
        <View style={{ flex: remainingFraction }} />
        <Artwork name="house" size={size} />
      </View>
    </View>
  );
}

function Street(): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <View className="flex-1">
        <Svg
          width="100%"
          height="100%"
          viewBox="0 -240 390 480"
          preserveAspectRatio="xMidYMax slice"
        >
          <Circle cx={212} cy={48} r={30} fill={colors.star} opacity={0.8} />
          <Path d={CLOUDS_PATH} fill={colors.primary} opacity={0.1} />
          <Path d={SKYLINE_PATH} fill={colors.primary} opacity={0.1} />
        </Svg>
      </View>
      <View className="h-20 bg-border">
        <Svg width="100%" height="100%">
          <Line
            x2="100%"
            y1={28}
            y2={28}
            stroke={colors.surface}
            strokeWidth={4}
            strokeDasharray="22 16"
          />
        </Svg>
      </View>
    </>
  );
}
