import type { ReactNode } from 'react';
import { Text } from './Text';

export function SectionLabel({
  label,
  className,
}: {
  label: string;
  className?: string;
}): ReactNode {
  return (
    <Text role="heading" variant="overline" color="textMuted" className={className}>
      {label}
    </Text>
  );
}
