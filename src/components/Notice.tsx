import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  /** Actions, under the message. */
  children?: ReactNode;
}

export function Notice({
  tone,
  icon = 'alert-circle',
  title,
  message,
  children,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { container, content } = TONES[tone];
  useAnnouncement(tone === 'error' ? (title ?? message) : undefined);

  return (
    <View className="gap-3 rounded-input p-3" style={{ backgroundColor: colors[container] }}>
      <View
        accessible
        role={tone === 'error' ? 'alert' : undefined}
        aria-live="polite"
        className="flex-row items-center gap-2.5"
      >
        <Icon name={icon} size={22} color={content} />
        <View className="flex-1">
          {title !== undefined && (
            <Text variant="bodyStrong" color={content}>
              {title}
            </Text>
          )}
          <Text color={content}>{message}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}
