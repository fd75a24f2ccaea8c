import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { checkOrder, getUnavailability } from '../../features/checkout/checkOrder';
import { getQty } from '../../features/checkout/orderLines';
import { ReplaceCartDialog } from '../../features/checkout/ReplaceCartDialog';
import { SellerUnavailableNotice } from '../../features/checkout/SellerUnavailable';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useFormatters } from '../../i18n/formatters';
import type { CatalogItem, Category, SellerDetail } from '../../services/api/schema';
import { useCartUnitCount } from '../../stores/cart';
import { useIsNarrowScreen, useShouldStackRow } from '../../theme/screenSize';
import { ProductCard } from './ProductCard';
import { ProductGrid } from './ProductGrid';
import { useSellerCart, type SellerCart } from './useSellerCart';

const CATEGORIES: Category[] = ['gas', 'water'];

interface StoreCatalogProps {
  seller: SellerDetail;
  onRefresh: () => Promise<unknown>;
}

export function StoreCatalog({ seller, onRefresh }: StoreCatalogProps): ReactNode {
  const isFocused = useIsFocused();
  const cart = useSellerCart(seller);
  const unavailability = getUnavailability({ data: seller });
  const { subtotalCents } = checkOrder(cart.lines, { data: seller });

  const footer = unavailability ? (
    <SellerUnavailableNotice reason={unavailability} sellerName={seller.name} />
  ) : (
    cart.lines.length > 0 && <ViewCartButton subtotalCents={subtotalCents} />
  );

  return (
    <ScreenScroll footer={footer} onRefresh={onRefresh}>
      {CATEGORIES.map((category) => (
        <CategorySection
          key={category}
          category={category}
          items={seller.catalog.filter((item) => item.category === category)}
          cart={cart}
          isSellerAvailable={!unavailability}
        />
      ))}
      {isFocused && cart.pendingCart && (
        <ReplaceCartDialog newCart={cart.pendingCart} onClose={cart.discardPendingCart} />
      )}
    </ScreenScroll>
  );
}

interface CategorySectionProps {
  category: Category;
  items: CatalogItem[];
  cart: SellerCart;
  isSellerAvailable: boolean;
}

function CategorySection({
  category,
  items,
  cart,
  isSellerAvailable,
}: CategorySectionProps): ReactNode {
  const { t } = useTranslation();
  const isSingleColumn = useShouldStackRow();
  if (items.length === 0) return null;

  // With every button disabled, a keyboard needs another focus target to scroll the list.
  return (
    <View tabIndex={isSellerAvailable ? undefined : 0} className="gap-2.5 pb-1">
      <Text role="heading" variant="title">
        {t(`common.categories.${category}`)}
      </Text>
      <ProductGrid>
        {items.map((item, index) => (
          <ProductCard
            key={item.id}
            item={item}
            qty={getQty(cart.lines, item)}
            canAdd={isSellerAvailable && item.stock > 0}
            isWide={isSingleColumn || (index === items.length - 1 && index % 2 === 0)}
            onAdd={() => cart.addUnit(item)}
            onRemove={() => cart.removeUnit(item)}
          />
        ))}
      </ProductGrid>
    </View>
  );
}

function ViewCartButton({ subtotalCents }: { subtotalCents: number }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const openTab = useOpenTab();
  const unitCount = useCartUnitCount();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Button
      icon={isNarrowScreen ? undefined : 'cart'}
      label={t('store.viewCart', { count: unitCount })}
      trailingLabel={formatMoney(subtotalCents)}
      onPress={() => openTab('Cart')}
    />
  );
}
