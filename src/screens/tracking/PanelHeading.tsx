import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useIsShortScreen } from '../../theme/screenSize';

interface PanelHeadingProps {
  title: string;
  message: string;
  badge?: ReactNode;
}

export function PanelHeading({ title, message, badge }: PanelHeadingProps): ReactNode {
  const isShortScreen = useIsShortScreen();
  return (
    <View>
      <View className="flex-row items-center gap-2">
        <Text role="heading" variant={isShortScreen ? 'title' : 'headline'} className="flex-1">
          {title}
        </Text>
        {badge}
      </View>
      <Text color="textMuted">{message}</Text>
    </View>
  );
}
