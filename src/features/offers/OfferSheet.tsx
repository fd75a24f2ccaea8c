import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useIsConnected } from '../../hooks/useIsConnected';
import type { Order } from '../../services/api/schema';
import { OfflineBanner } from '../screen/OfflineBanner';
import { OfferLineRow } from './OfferLineRow';
import { OfferHeader, OfferTerms } from './OfferSummary';
import { useOfferActions, type OfferActions } from './useOfferActions';
import { useOfferAlarm } from './useOfferAlarm';
import { useStockCorrection } from './useStockCorrection';

interface OfferSheetProps {
  offer: Order;
  laterOfferCount: number;
}

export function OfferSheet({ offer, laterOfferCount }: OfferSheetProps): ReactNode {
  const { t } = useTranslation();
  const { lines, correctedItems, setCorrectedStock } = useStockCorrection(offer.items);
  const actions = useOfferActions(offer.id, correctedItems);
  const { isAccepting, isDeclining, isStockRefused } = actions;
  const refusal = lines.some(({ isDeleted }) => isDeleted) ? 'deletedItem' : 'updateStock';
  const canCorrectStock = isStockRefused && refusal === 'updateStock';
  useOfferAlarm(!isAccepting && !isDeclining && !isStockRefused);

  return (
    <Sheet
      title={t('offers.title')}
      header={<OfferHeader offer={offer} laterOfferCount={laterOfferCount} />}
      footer={<OfferButtons actions={actions} canCorrectStock={canCorrectStock} />}
    >
      <OfflineBanner />
      {isStockRefused ? (
        <Notice
          tone="error"
          title={t(`offers.${refusal}.title`)}
          message={t(`offers.${refusal}.message`)}
        />
      ) : (
        <OfferTerms offer={offer} />
      )}
      {lines.map((line) => (
        <OfferLineRow
          key={line.item.catalogItemId}
          line={line}
          isEditable={canCorrectStock && line.isShort}
          onStockChange={(stock) => setCorrectedStock(line.item.catalogItemId, stock)}
        />
      ))}
    </Sheet>
  );
}

interface OfferButtonsProps {
  actions: OfferActions;
  canCorrectStock: boolean;
}

function OfferButtons({ actions, canCorrectStock }: OfferButtonsProps): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const canAccept = !actions.isStockRefused || canCorrectStock;

  return (
    <View className="flex-row gap-3">
      <Button
        label={t('offers.decline')}
        variant="outline"
        className="min-w-[38%]"
        isLoading={actions.isDeclining}
        isDisabled={!isConnected || actions.isAccepting}
        onPress={actions.declineOffer}
      />
      <Button
        label={t(canCorrectStock ? 'offers.updateStock.action' : 'offers.accept')}
        variant="success"
        size="large"
        className="flex-1"
        isLoading={actions.isAccepting}
        isDisabled={!isConnected || actions.isDeclining || !canAccept}
        onPress={actions.acceptOffer}
      />
    </View>
  );
}
