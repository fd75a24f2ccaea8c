import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Illustration, type IllustrationProps } from '../../components/Illustration';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsShortScreen } from '../../theme/screenSize';

const SHORT_SCREEN_SCALE = 0.72;

interface StatusHeroProps extends IllustrationProps {
  title: string;
  message: string;
}

/** The top of a screen about an order that has ended. A screen reader announces its title. */
export function StatusHero({
  title,
  message,
  size = 116,
  ...illustration
}: StatusHeroProps): ReactNode {
  const isShortScreen = useIsShortScreen();
  useAnnouncement(title);

  return (
    <View className="gap-1 px-2 pb-2">
      <Illustration {...illustration} size={isShortScreen ? size * SHORT_SCREEN_SCALE : size} />
      <Text
        role="heading"
        variant={isShortScreen ? 'title' : 'headline'}
        className="pt-2 text-center"
      >
        {title}
      </Text>
      <Text color="textMuted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
