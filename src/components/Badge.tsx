import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { container, content } = TONES[tone];
  return (
    <View
      className="flex-row items-center gap-1 rounded-badge px-2 py-0.5"
      style={{ backgroundColor: colors[container] }}
    >
      {icon && <Icon name={icon} size={12} color={content} />}
      <Text variant="captionStrong" color={content} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
