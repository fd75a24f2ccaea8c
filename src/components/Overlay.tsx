import { Portal, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useAnnouncement } from './useAnnouncement';

type OverlayStack = [ids: string[], setIds: Dispatch<SetStateAction<string[]>>];

const OverlayStackContext = createContext<OverlayStack>([[], () => undefined]);

export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const overlayStack = useState<string[]>([]);
  const [overlayIds] = overlayStack;
  return (
    <OverlayStackContext value={overlayStack}>
      <PortalProvider>
        <View collapsable={false} aria-hidden={overlayIds.length > 0} className="flex-1">
          {children}
        </View>
      </PortalProvider>
    </OverlayStackContext>
  );
}

interface OverlayProps {
  label: string;
  /** Android's back button was pressed while this overlay was on top. */
  onBackPress: () => void;
  children: ReactNode;
}

/**
 * Covers the app while mounted and hides what is under it from screen readers. It is not a Modal
 * because iOS presents only one at a time, and an offer must appear over any sheet or dialog.
 */
export function Overlay({ label, onBackPress, children }: OverlayProps): ReactNode {
  const id = useId();
  const [overlayIds, setOverlayIds] = use(OverlayStackContext);
  const handleBackPress = useEffectEvent(() => {
    onBackPress();
    return true;
  });

  useAnnouncement(label);
  useEffect(() => {
    Keyboard.dismiss();
    setOverlayIds((ids) => [...ids, id]);
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => {
      subscription.remove();
      setOverlayIds((ids) => ids.filter((otherId) => otherId !== id));
    };
  }, [id, setOverlayIds]);

  return (
    <Portal>
      <View key={id} aria-hidden={overlayIds.at(-1) !== id} className="absolute inset-0">
        <View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onBackPress}
          className="flex-1"
        >
          {children}
        </View>
      </View>
    </Portal>
  );
}
