import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function CenteredHeading({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View aria-live="polite" className="gap-1">
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text color="textMuted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
