import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONES } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { getInitials } from '../utils/names';
import { Text } from './Text';

const AVATAR_TONES = [TONES.success, TONES.info, TONES.warning, TONES.primary];

interface AvatarProps {
  name: string;
  isLarge?: boolean;
}

/** Initials on a colour that depends on the name, so a person looks the same on every screen. */
export function Avatar({ name, isLarge }: AvatarProps): ReactNode {
  const { colors } = useTheme();
  const { container, content } =
    AVATAR_TONES[name.charCodeAt(0) % AVATAR_TONES.length] ?? TONES.neutral;
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${isLarge ? 'h-14 w-14' : 'h-11 w-11'}`}
      style={{ backgroundColor: colors[container] }}
    >
      <Text variant={isLarge ? 'title' : 'button'} color={content} maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
