import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import type { TabScreenProps } from '../../config/routes';
import { Screen } from '../../features/screen/Screen';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { GasSafetyRow } from '../../features/support/GasSafetyRow';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { AddressesRow, SupportRow, VerificationRow } from './AccountRows';
import { LanguageRow } from './LanguageRow';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';
import { ThemeCard } from './ThemeCard';

export function AccountScreen({ navigation }: TabScreenProps<'Account'>): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();

  return (
    <Screen title={t('common.tabs.Account')}>
      <ScreenScroll>
        <ProfileCard user={user} onEdit={() => navigation.navigate('Profile')} />
        <Card>
          {user.role === 'buyer' && <AddressesRow />}
          {user.role === 'seller' && <VerificationRow />}
          <ListRow
            icon="finger-print"
            tone="info"
            title={t('account.signInMethods.title')}
            onPress={() => navigation.navigate('SignInMethods')}
          />
          <LanguageRow />
          <GasSafetyRow />
        </Card>
        <ThemeCard />
        <Card>
          <SupportRow />
          <ListRow
            icon="shield-checkmark"
            tone="info"
            title={t('privacy.title')}
            subtitle={t('privacy.summary')}
            onPress={() => navigation.navigate('Privacy', { role: user.role })}
          />
          <ListRow
            icon="information-circle"
            tone="primary"
            title={t('account.about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </Card>
        <Card>
          <SignOutRow />
          <ListRow
            icon="trash-outline"
            tone="error"
            title={t('account.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Card>
      </ScreenScroll>
    </Screen>
  );
}
