import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { fetchNearestAddress } from '../../hooks/queries/geocoding';
import { useIsConnected } from '../../hooks/useIsConnected';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme/ThemeProvider';
import type { Coordinates } from '../../utils/geo';
import { completeDraft, createDraft } from './addressDraft';
import { LocatorDialog } from './LocatorDialog';
import { useLocator } from './useLocator';
import { useStartDraft } from './useStartDraft';

export function CurrentLocationCard({ onTypeAddress }: { onTypeAddress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { api, platform } = useServices();
  const navigation = useNavigation();
  const isConnected = useIsConnected();
  const startDraft = useStartDraft();

  async function handlePosition(position: Coordinates): Promise<void> {
    const draft = createDraft(position);
    if (platform.MapView) return startDraft(draft, 'house');

    // No pin step will name the street. If this request fails, the form asks for every field.
    const nearest = await fetchNearestAddress(api, position).catch(() => undefined);
    if (navigation.isFocused()) startDraft(completeDraft(draft, nearest), 'house');
  }

  const locator = useLocator(handlePosition);

  return (
    <Card className="px-4 py-3">
      <ListRow
        icon="navigate"
        tone="info"
        title={t('addresses.location.action')}
        subtitle={t(locator.isLocating ? 'addresses.location.locating' : 'addresses.location.hint')}
        trailing={
          locator.isLocating ? <ActivityIndicator aria-hidden color={colors.info} /> : undefined
        }
        isDisabled={locator.isLocating || !isConnected}
        onPress={locator.requestPosition}
      />
      <LocatorDialog
        locator={locator}
        alternativeLabel={t('addresses.location.searchInstead')}
        onAlternative={onTypeAddress}
      />
    </Card>
  );
}
