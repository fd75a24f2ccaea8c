import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useTheme } from '../theme/ThemeProvider';
import { IconTile } from './IconTile';
import { Text } from './Text';

const ICONS = {
  success: 'checkmark-circle',
  error: 'alert-circle',
  info: 'information-circle',
} as const;

export type ToastType = keyof typeof ICONS;

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastCard type="success" text={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastCard type="error" text={text1} />,
  info: ({ text1, isVisible }) => isVisible && <ToastCard type="info" text={text1} />,
};

export function ToastHost(): ReactNode {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 8} />;
}

function ToastCard({ type, text }: { type: ToastType; text?: string }): ReactNode {
  const { shadows } = useTheme();
  return (
    <View
      className="mx-4 flex-row items-center gap-3 self-stretch rounded-card border border-border bg-surface p-2.5"
      style={[shadows.floating, { pointerEvents: 'none' }]}
    >
      <IconTile icon={ICONS[type]} tone={type} />
      <Text role="alert" variant="bodyStrong" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
