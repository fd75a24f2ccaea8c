import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/ThemeProvider';
import { REFERRAL_CODE_LENGTH } from '../../utils/referralCode';

// iOS sends no touches to a view with an opacity of 0.01 or less, which would prevent pasting.
const INVISIBLE_INPUT_STYLE = [StyleSheet.absoluteFill, { opacity: 0.02, color: 'transparent' }];

// With word suggestions on, some Android keyboards repeat text that the app has upper-cased.
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

interface CodeCellsProps {
  code: string;
  hasError: boolean;
  autoFocus: boolean;
  onChangeText: (text: string) => void;
}

/** Draws one cell per character under a single input, which handles typing and pasting. */
export function CodeCells({ code, hasError, autoFocus, onChangeText }: CodeCellsProps): ReactNode {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: REFERRAL_CODE_LENGTH }, (_, index) => (
          <Cell
            key={index}
            character={code.charAt(index)}
            hasCaret={isFocused && index === code.length}
            hasError={hasError}
          />
        ))}
      </View>
      <TextInput
        aria-label={t('referral.codeLabel')}
        value={code}
        autoFocus={autoFocus}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        caretHidden
        keyboardAppearance={colorScheme}
        keyboardType={KEYBOARD_TYPE}
        returnKeyType="done"
        style={INVISIBLE_INPUT_STYLE}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}

interface CellProps {
  character: string;
  hasCaret: boolean;
  hasError: boolean;
}

function Cell({ character, hasCaret, hasError }: CellProps): ReactNode {
  const validBorderClass = hasCaret ? 'border-primary' : 'border-border';
  return (
    <View
      className={`h-[60px] flex-1 items-center justify-center rounded-tile border-2 bg-surface ${hasError ? 'border-error' : validBorderClass}`}
    >
      {hasCaret ? (
        <View className="h-6 w-0.5 rounded-full bg-primary" />
      ) : (
        <Text variant="headline" maxFontSizeMultiplier={1.2}>
          {character}
        </Text>
      )}
    </View>
  );
}
