import type { ReactNode } from 'react';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel,
  isDisabled,
}: TextButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      className="min-h-11 min-w-11 items-center justify-center"
    >
      <Text variant="bodyStrong" color={isDisabled ? 'textMuted' : 'onPrimaryContainer'}>
        {label}
      </Text>
    </Touchable>
  );
}
