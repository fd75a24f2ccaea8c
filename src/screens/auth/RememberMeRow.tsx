import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';

interface RememberMeRowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** A link at the right edge. */
  children?: ReactNode;
}

export function RememberMeRow({ children, ...switchProps }: RememberMeRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="-my-1.5 flex-row flex-wrap justify-between gap-x-2">
      <Switch
        label={t('auth.rememberMe')}
        className="flex-row-reverse justify-end"
        {...switchProps}
      >
        <Text>{t('auth.rememberMe')}</Text>
      </Switch>
      {children}
    </View>
  );
}
