import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Divider } from '../../components/Divider';
import { ProductTile } from '../../components/ProductTile';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/formatters';
import { getFirstName } from '../../utils/names';
import { LineChanges } from './LineChanges';
import { calculateSubtotalCents, formatItemName, hasChanges } from './orderLines';
import type { Checkout } from './useCheckout';

/** Shows what changed in the catalog, with the old and new totals, before the order is sent. */
export function CatalogChangesDialog({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const changedLines = checkout.checkedLines.filter(hasChanges);
  const [firstChange, ...otherChanges] = new Set(changedLines.flatMap((line) => line.changes));
  const actions = {
    cancelLabel: t('checkout.changes.review'),
    onConfirm: checkout.confirmCatalogChanges,
    onCancel: checkout.dismissPrompt,
  };

  // The server refused the lines, and the request for the current catalog then failed.
  if (!firstChange) {
    return (
      <ConfirmDialog
        {...actions}
        artwork="connectionError"
        title={t('checkout.changes.titles.several')}
        message={t('checkout.changes.notLoaded')}
        confirmLabel={t('common.tryAgain')}
      />
    );
  }
  return (
    <ConfirmDialog
      {...actions}
      title={t(`checkout.changes.titles.${otherChanges.length > 0 ? 'several' : firstChange}`)}
      message={t('checkout.changes.message', { name: getFirstName(checkout.seller.name) })}
      confirmLabel={t('checkout.changes.confirm', { total: formatMoney(checkout.subtotalCents) })}
    >
      <View className="gap-3 rounded-input border border-border p-3">
        {changedLines.map((line) => (
          <View key={line.item.id} className="flex-row items-center gap-3">
            <ProductTile product={line.item} size={44} isUnavailable={line.qty === 0} />
            <View className="flex-1">
              <Text variant="bodyStrong">{formatItemName(line.item)}</Text>
              <LineChanges line={line} />
            </View>
          </View>
        ))}
        <Divider />
        <TotalComparison checkout={checkout} />
      </View>
    </ConfirmDialog>
  );
}

function TotalComparison({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const previousLines = checkout.checkedLines.map((line) => line.previousLine);

  return (
    <View className="gap-0.5">
      <View className="flex-row items-center justify-between gap-3">
        <Text color="textMuted">{t('checkout.changes.previousTotal')}</Text>
        <Text color="textMuted" className="line-through">
          {formatMoney(calculateSubtotalCents(previousLines))}
        </Text>
      </View>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="bodyStrong">{t('checkout.changes.newTotal')}</Text>
        <Text variant="amount">{formatMoney(checkout.subtotalCents)}</Text>
      </View>
    </View>
  );
}
