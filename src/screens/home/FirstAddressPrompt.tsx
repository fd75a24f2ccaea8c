import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { getFirstName } from '../../utils/names';

export function FirstAddressPrompt(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useCurrentUser();

  return (
    <ScreenScroll>
      <EmptyState
        artwork="house"
        title={t('home.firstAddress.title', { name: getFirstName(name) })}
        message={t('home.firstAddress.message')}
      >
        <Button
          icon="location"
          label={t('home.firstAddress.action')}
          onPress={() => navigation.navigate('AddressSearch')}
        />
      </EmptyState>
    </ScreenScroll>
  );
}
