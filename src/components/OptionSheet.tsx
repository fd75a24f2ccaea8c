import type { ReactNode } from 'react';
import { RadioList, type RadioListProps } from './RadioList';
import { Sheet } from './Sheet';

/** A sheet that closes when the user picks one of its options. */
export function OptionSheet<Value extends string | null>({
  onChange,
  onClose,
  ...list
}: RadioListProps<Value> & { onClose: () => void }): ReactNode {
  function handleChange(value: Value): void {
    onChange(value);
    onClose();
  }

  return (
    <Sheet title={list.label} onClose={onClose}>
      <RadioList {...list} onChange={handleChange} />
    </Sheet>
  );
}
