import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { ScrollToEndContext } from '../../components/ScrollToEndContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { ScreenFooter } from './ScreenFooter';
import { useRefreshControl } from './useRefreshControl';

// Room for the rest of the focused field and its error message.
const SPACE_BELOW_CARET = 56;

interface ScreenScrollProps {
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** A screen's scrolling body. It keeps the focused field and the footer above the keyboard. */
export function ScreenScroll({ footer, onRefresh, children }: ScreenScrollProps): ReactNode {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + SPACE_BELOW_CARET}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View
          className="grow gap-3 px-4 pt-1"
          style={{ paddingBottom: footer ? SCREEN_MARGIN : bottomInset }}
        >
          <ScrollToEndContext value={() => scrollRef.current?.scrollToEnd()}>
            {children}
          </ScrollToEndContext>
        </View>
      </KeyboardAwareScrollView>
      {Boolean(footer) && <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter>}
    </>
  );
}
