import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsNarrowScreen } from '../theme/screenSize';
import { Illustration, type IllustrationProps } from './Illustration';
import { Text } from './Text';

interface ScreenIntroProps extends Omit<IllustrationProps, 'size'> {
  title: string;
  message: string;
}

/** A heading beside small artwork, compact enough to leave a form above the keyboard. */
export function ScreenIntro({ title, message, ...illustration }: ScreenIntroProps): ReactNode {
  const artworkSize = useIsNarrowScreen() ? 64 : 88;
  return (
    <View className="flex-row items-center gap-4 py-1">
      <Illustration {...illustration} size={artworkSize} />
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </View>
    </View>
  );
}
