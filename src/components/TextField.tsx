import { use, useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { usePlatform } from '../platform/PlatformContext';
import { useTheme } from '../theme/ThemeProvider';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../theme/typography';
import { Icon, type IconName } from './Icon';
import { SheetFieldContext } from './Sheet';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const SINGLE_LINE_STYLE = { minHeight: 52, paddingVertical: 0 };
const MULTILINE_STYLE = { minHeight: 108, paddingVertical: 14, textAlignVertical: 'top' } as const;
const INPUT_STYLE = {
  ...TEXT_STYLES.input,
  flex: 1,
  minWidth: 0,
  paddingLeft: 0,
  paddingRight: 14,
  includeFontPadding: false,
};

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  /** For a search field, whose icon and placeholder say what it is. */
  isLabelHidden?: boolean;
  icon?: IconName;
  /** A control at the right edge. */
  trailing?: ReactNode;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  trailing,
  hint,
  error,
  className = '',
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const { SheetTextInput } = usePlatform();
  const [isFocused, setIsFocused] = useState(false);
  const reportFocusToSheet = use(SheetFieldContext);
  const Input = reportFocusToSheet ? SheetTextInput : TextInput;
  const validBorderClass = isFocused ? 'border-primary' : 'border-border';
  // A refused form focuses its first invalid field, so only that error is spoken.
  useAnnouncement(isFocused ? error : undefined);

  return (
    <View className={`gap-1.5 ${className}`}>
      {!isLabelHidden && (
        <Text aria-hidden variant="captionStrong">
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center gap-2.5 rounded-input border pl-3.5 ${inputProps.readOnly ? 'bg-surfaceVariant' : 'bg-surface'} ${error ? 'border-error' : validBorderClass}`}
      >
        {icon && <Icon name={icon} color={isFocused ? 'primary' : 'textMuted'} />}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          selectionHandleColor={colors.primary}
          // iOS takes the caret's colour from here. Android would draw an opaque highlight.
          selectionColor={Platform.select({ ios: colors.primary })}
          style={[
            INPUT_STYLE,
            inputProps.multiline ? MULTILINE_STYLE : SINGLE_LINE_STYLE,
            { color: colors.text },
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            reportFocusToSheet?.(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            reportFocusToSheet?.(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {Boolean(error) && (
        <Text role="alert" variant="caption" color="error">
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}
