import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';

const STYLES = {
  incomplete: { tone: 'info', icon: 'keypad' },
  unknown: { tone: 'warning', icon: 'help-circle' },
} as const;

interface PostalCodeHintProps {
  status: keyof typeof STYLES;
  onSearchByStreet: () => void;
}

export function PostalCodeHint({ status, onSearchByStreet }: PostalCodeHintProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      {...STYLES[status]}
      title={t(`addresses.postalCode.${status}.title`)}
      message={t(`addresses.postalCode.${status}.message`)}
    >
      <Button
        size="small"
        variant={status === 'unknown' ? 'primary' : 'outline'}
        label={t('addresses.postalCode.searchByStreet')}
        onPress={onSearchByStreet}
      />
    </Notice>
  );
}
