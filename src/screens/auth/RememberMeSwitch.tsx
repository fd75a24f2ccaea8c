import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';

interface RememberMeSwitchProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function RememberMeSwitch(props: RememberMeSwitchProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Switch label={t('auth.rememberMe')} className="flex-row-reverse justify-end" {...props}>
      <Text>{t('auth.rememberMe')}</Text>
    </Switch>
  );
}
