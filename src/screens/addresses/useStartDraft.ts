import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import type { AddressDraft } from '../../config/routes';
import { usePlatform } from '../../platform/PlatformContext';
import type { GeocodingPrecision } from '../../services/api/schema';

/** Opens the pin step of a new address, or its form in a build without a map. */
export function useStartDraft(): (draft: AddressDraft, precision: GeocodingPrecision) => void {
  const navigation = useNavigation();
  const { MapView } = usePlatform();

  return (draft, precision) => {
    Keyboard.dismiss();
    if (MapView) navigation.navigate('AddressPin', { draft, precision });
    else navigation.navigate('AddressForm', { draft });
  };
}
