import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ComponentRef, ReactNode, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

type SheetInputRef = Ref<ComponentRef<typeof BottomSheetTextInput>>;

/** Only this input lifts a sheet above the keyboard. Its ref is a TextInput under another type. */
export function NativeSheetTextInput({
  ref,
  ...props
}: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  return <BottomSheetTextInput ref={ref as SheetInputRef} {...props} />;
}
