import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { createContext, use, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DURATIONS_MS, RADII, SCREEN_MARGIN } from '../theme/metrics';
import { useIsNarrowScreen } from '../theme/screenSize';
import { useTheme } from '../theme/ThemeProvider';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { ScrollToEndContext } from './ScrollToEndContext';
import { Text } from './Text';

const ANIMATION = { duration: DURATIONS_MS.entrance };
// By default the library makes a whole sheet one accessible element, which hides its controls.
const NOT_ACCESSIBLE = { accessible: false, accessibilityRole: null, accessibilityLabel: null };

/** Receives the focus changes of a sheet's text field. Null outside a sheet. */
export const SheetFieldContext = createContext<((isFocused: boolean) => void) | null>(null);

// The library remounts a footer or backdrop whose component changes, so they read their data here.
const SheetContext = createContext<{ footer: ReactNode; canClose: boolean }>({
  footer: null,
  canClose: false,
});

interface SheetProps {
  title: string;
  /** Under the title. */
  subtitle?: ReactNode;
  /** Replaces the title row and its close button. */
  header?: ReactNode;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  /** The user closed the sheet, and the parent now unmounts it. Without it, the user cannot. */
  onClose?: () => void;
  children: ReactNode;
}

/** A bottom sheet as tall as its content, open while mounted. A text field must be last in it. */
export function Sheet({
  title,
  subtitle,
  header,
  footer,
  onClose,
  children,
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isFieldFocused, setIsFieldFocused] = useState(false);
  const canClose = onClose !== undefined;

  function closeSheet(): void {
    if (canClose) sheetRef.current?.close();
  }

  function scrollToEnd(): void {
    scrollRef.current?.scrollToEnd({ animated: false });
  }

  // The library shortens a tall sheet for the keyboard, but does not scroll to the focused field.
  function revealFocusedField(): void {
    if (isFieldFocused) scrollToEnd();
  }

  const paddedFooter = (
    <View
      className={`gap-2 bg-surface px-4 ${footer ? 'pt-4' : ''}`}
      style={{ paddingBottom: Math.max(insets.bottom, SCREEN_MARGIN) + 4 }}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer}
    </View>
  );

  return (
    <Overlay label={title} onBackPress={closeSheet}>
      <SheetContext value={{ footer: paddedFooter, canClose }}>
        <BottomSheet
          {...NOT_ACCESSIBLE}
          ref={sheetRef}
          topInset={insets.top}
          animationConfigs={ANIMATION}
          enablePanDownToClose={canClose}
          keyboardBlurBehavior="restore"
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          footerComponent={Footer}
          onClose={onClose}
        >
          <BottomSheetScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            onLayout={revealFocusedField}
          >
            <View className="gap-3 px-4" style={{ paddingBottom: footerHeight }}>
              {header ?? <TitleRow title={title} subtitle={subtitle} onClose={closeSheet} />}
              <ScrollToEndContext value={scrollToEnd}>
                <SheetFieldContext value={setIsFieldFocused}>{children}</SheetFieldContext>
              </ScrollToEndContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </SheetContext>
    </Overlay>
  );
}

function TitleRow({
  title,
  subtitle,
  onClose,
}: Pick<SheetProps, 'title' | 'subtitle'> & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text role="heading" variant={isNarrowScreen ? 'title' : 'headline'}>
          {title}
        </Text>
        {subtitle}
      </View>
      <IconButton icon="close" label={t('common.close')} variant="neutral" onPress={onClose} />
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const { canClose } = use(SheetContext);
  return (
    <BottomSheetBackdrop
      {...props}
      {...NOT_ACCESSIBLE}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      pressBehavior={canClose ? 'close' : 'none'}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[style, { backgroundColor: colors.surface, borderRadius: RADII.sheet }]} />;
}

function Handle(): ReactNode {
  return (
    <View className="items-center pb-3 pt-2">
      <View className="h-1 w-10 rounded-full bg-border" />
    </View>
  );
}

function Footer(props: BottomSheetFooterProps): ReactNode {
  return <BottomSheetFooter {...props}>{use(SheetContext).footer}</BottomSheetFooter>;
}
