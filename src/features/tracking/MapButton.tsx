import type { ReactNode } from 'react';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../theme/ThemeProvider';

interface MapButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A labelled button that floats over a map. */
export function MapButton({ icon, label, onPress }: MapButtonProps): ReactNode {
  const { shadows } = useTheme();
  return (
    <Touchable
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-1.5 rounded-full border border-cardBorder bg-surface px-3.5"
      style={shadows.floating}
    >
      <Icon name={icon} size={18} color="primary" />
      <Text variant="bodyStrong">{label}</Text>
    </Touchable>
  );
}
