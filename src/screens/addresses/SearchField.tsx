import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Icon } from '../../components/Icon';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  ref?: Ref<TextInput>;
  label: string;
  text: string;
  onChange: (text: string) => void;
}

export function SearchField({ ref, label, text, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const clearButton = (
    <Touchable
      aria-label={t('addresses.search.clear')}
      onPress={() => onChange('')}
      className="-ml-5 h-12 w-11 items-center justify-center"
    >
      <Icon name="close-circle" color="textMuted" />
    </Touchable>
  );

  return (
    <TextField
      ref={ref}
      isLabelHidden
      autoFocus
      icon="search"
      label={label}
      placeholder={label}
      value={text}
      onChangeText={onChange}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="search"
      trailing={text !== '' && clearButton}
      className="px-4 pb-2 pt-1"
    />
  );
}
