import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSaveCatalogItems } from '../../hooks/queries/catalog';
import { useAnswerOffer } from '../../hooks/queries/offers';
import { getFailureCode } from '../../services/api/errors';
import type { CatalogItem } from '../../services/api/schema';
import { playSuccessHaptic, showToast } from '../../services/feedback';

export interface OfferActions {
  /** After a refusal for stock, it first saves the corrected items. */
  acceptOffer(): void;
  declineOffer(): void;
  isAccepting: boolean;
  isDeclining: boolean;
  isStockRefused: boolean;
}

export function useOfferActions(orderId: string, correctedItems: CatalogItem[]): OfferActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveItems = useSaveCatalogItems();
  const decline = useAnswerOffer('decline', () => showToast('info', t('offers.declined')));
  const accept = useAnswerOffer('accept', () => {
    playSuccessHaptic();
    navigation.navigate('Delivery', { orderId }, { pop: true });
  });
  const isStockRefused = getFailureCode(accept.error) === 'INSUFFICIENT_STOCK';

  function acceptOffer(): void {
    if (isStockRefused && correctedItems.length > 0) {
      saveItems.mutate(correctedItems, { onSuccess: () => accept.mutate(orderId) });
    } else {
      accept.mutate(orderId);
    }
  }

  return {
    acceptOffer,
    declineOffer: () => decline.mutate(orderId),
    isAccepting: accept.isPending || saveItems.isPending,
    isDeclining: decline.isPending,
    isStockRefused,
  };
}
