import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/formatters';
import type { CheckedLine } from './orderLines';

/** One sentence for each way in which a line differs from what the buyer chose. */
export function LineChanges({ line }: { line: CheckedLine }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const values = {
    stock: line.qty,
    previousQty: line.previousLine.qty,
    price: formatMoney(line.item.priceCents),
    previousPrice: formatMoney(line.previousLine.item.priceCents),
  };

  return line.changes.map((change) => (
    <Text key={change} variant="captionStrong" color={line.qty === 0 ? 'error' : 'warning'}>
      {t(`checkout.lineChanges.${change}`, values)}
    </Text>
  ));
}
