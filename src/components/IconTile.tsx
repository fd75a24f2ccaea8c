import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';

export interface IconTileProps {
  icon: IconName;
  tone: Tone;
}

export function IconTile({ icon, tone }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { container, content } = TONES[tone];
  return (
    <View
      className="h-11 w-11 items-center justify-center rounded-tile"
      style={{ backgroundColor: colors[container] }}
    >
      <Icon name={icon} color={content} />
    </View>
  );
}
