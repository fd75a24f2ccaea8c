import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Illustration, type IllustrationProps } from './Illustration';
import { Text } from './Text';

interface EmptyStateProps extends IllustrationProps {
  title: string;
  message: string;
  /** The actions that resolve the state. */
  children?: ReactNode;
}

/** Centres itself in the free space of its parent. */
export function EmptyState({
  title,
  message,
  children,
  ...illustration
}: EmptyStateProps): ReactNode {
  return (
    <View className="grow justify-center gap-4 px-3 py-4">
      <Illustration {...illustration} />
      <View aria-live="polite" className="gap-1">
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text color="textMuted" className="text-center">
          {message}
        </Text>
      </View>
      {children !== undefined && <View className="gap-2">{children}</View>}
    </View>
  );
}
