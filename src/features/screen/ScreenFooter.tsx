import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useBottomInset, useIsTabScreen } from '../../hooks/useBottomInset';
import { useTheme } from '../../theme/ThemeProvider';

const PADDING = 12;

interface ScreenFooterProps {
  /** Receives the height that the footer covers above an open keyboard. */
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

/** Holds a screen's main action above the home bar, the tab bar or the keyboard. */
export function ScreenFooter({ onHeightChange, children }: ScreenFooterProps): ReactNode {
  const { shadows } = useTheme();
  const bottomInset = useBottomInset();
  const isTabScreen = useIsTabScreen();
  const heightBehindKeyboard = bottomInset - PADDING;

  return (
    <KeyboardStickyView offset={{ opened: heightBehindKeyboard }}>
      <View
        className={`gap-2 px-4 ${isTabScreen ? 'bg-background' : 'bg-surface'}`}
        style={[
          { paddingTop: PADDING, paddingBottom: bottomInset },
          !isTabScreen && shadows.floating,
        ]}
        onLayout={(event) =>
          onHeightChange?.(event.nativeEvent.layout.height - heightBehindKeyboard)
        }
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
