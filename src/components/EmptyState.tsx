import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CenteredHeading } from './CenteredHeading';
import { Illustration, type IllustrationProps } from './Illustration';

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
      <CenteredHeading title={title} message={message} />
      {children !== undefined && <View className="gap-2">{children}</View>}
    </View>
  );
}
