import { vars } from 'nativewind';
import { createContext, use, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { THEMES, type ColorScheme, type Theme } from './themes';
import './global.css';

const COLOR_VARIABLES = { light: vars(THEMES.light.colors), dark: vars(THEMES.dark.colors) };

const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
  preference: ColorScheme | 'system';
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;

  return (
    <ThemeContext value={THEMES[colorScheme]}>
      <View className="flex-1" style={COLOR_VARIABLES[colorScheme]}>
        <View className="flex-1 bg-background">{children}</View>
      </View>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
