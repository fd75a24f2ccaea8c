import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import type { GradientName } from '../theme/themes';

/** Fills its parent, which clips it with `overflow-hidden`. */
export function Gradient({ name }: { name: GradientName }): ReactNode {
  const { gradients } = useTheme();
  return (
    <LinearGradient
      colors={gradients[name]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
