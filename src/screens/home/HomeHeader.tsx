import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { NotificationBell } from '../../features/notifications/NotificationBell';
import { BrandHeader } from '../../features/screen/BrandHeader';
import { RADII } from '../../theme/metrics';
import { AddressPill } from './AddressPill';

/** The code field and the gap above it. */
export const CODE_ROW_HEIGHT = 52;
/** How much of the top of the list CollapsingHomeHeader covers before any scrolling. */
export const HEADER_OVERLAP = CODE_ROW_HEIGHT + RADII.header;

const CODE_ROW_STYLE = {
  height: CODE_ROW_HEIGHT,
  justifyContent: 'flex-end',
  overflow: 'hidden',
} as const;

interface HomeHeaderProps {
  codeRowStyle?: ComponentProps<typeof Animated.View>['style'];
}

export function HomeHeader({ codeRowStyle }: HomeHeaderProps): ReactNode {
  return (
    <BrandHeader className="pb-3">
      <View className="flex-row items-center gap-2.5">
        <AddressPill />
        <NotificationBell variant="onGradient" />
      </View>
      <Animated.View style={[CODE_ROW_STYLE, codeRowStyle]}>
        <CodeField />
      </Animated.View>
    </BrandHeader>
  );
}

/** Hides the code field as the list scrolls. The margin compensates, so the list's frame is fixed. */
export function CollapsingHomeHeader({ scrollY }: { scrollY: SharedValue<number> }): ReactNode {
  const hiddenHeight = useDerivedValue(() => clamp(Math.round(scrollY.get()), 0, CODE_ROW_HEIGHT));
  const overlapStyle = useAnimatedStyle(() => ({
    marginBottom: hiddenHeight.get() - HEADER_OVERLAP,
  }));
  const codeRowStyle = useAnimatedStyle(() => ({
    height: CODE_ROW_HEIGHT - hiddenHeight.get(),
    opacity: 1 - hiddenHeight.get() / CODE_ROW_HEIGHT,
  }));

  return (
    <Animated.View style={[{ zIndex: 1 }, overlapStyle]}>
      <HomeHeader codeRowStyle={codeRowStyle} />
    </Animated.View>
  );
}

function CodeField(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('ReferralCode')}
      className="h-11 flex-row items-center gap-2 rounded-full bg-gradientShade px-3.5"
    >
      <Icon name="ticket-outline" color="white" />
      <Text color="white" numberOfLines={1} maxFontSizeMultiplier={1.2} className="flex-1">
        {t('home.codeField')}
      </Text>
    </Touchable>
  );
}
