import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';

interface PanelHeadingProps {
  title: string;
  message: string;
  trailing?: ReactNode;
}

export function PanelHeading({ title, message, trailing }: PanelHeadingProps): ReactNode {
  const isShortScreen = useIsShortScreen();
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text role="heading" variant={isShortScreen ? 'title' : 'headline'}>
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </View>
      {trailing}
    </View>
  );
}
