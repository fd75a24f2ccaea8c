import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { useOrder } from '../../hooks/queries/orders';
import type { Order } from '../../services/api/schema';
import { useIsShortScreen } from '../../theme/screenSize';
import { QueryPlaceholder } from '../screen/QueryContent';
import { Screen } from '../screen/Screen';
import { ScreenScroll } from '../screen/ScreenScroll';

interface OrderLoaderProps {
  orderId: string;
  /** Returns a whole screen, since its layout depends on the order's status. */
  children: (order: Order) => ReactNode;
}

/** Shows the loading, offline or error screen until the order is known. */
export function OrderLoader({ orderId, children }: OrderLoaderProps): ReactNode {
  const query = useOrder(orderId);
  if (query.data) return children(query.data);

  return (
    <Screen>
      <ScreenScroll>
        <QueryPlaceholder query={query} skeleton={<OrderSkeleton />} />
      </ScreenScroll>
    </Screen>
  );
}

function OrderSkeleton(): ReactNode {
  const mapSizeClass = useIsShortScreen() ? 'h-40' : 'aspect-square';
  return (
    <Skeleton>
      <SkeletonBlock className={`mb-2 rounded-sheet ${mapSizeClass}`} />
      <SkeletonBlock className="h-6 w-3/5 rounded-full" />
      <SkeletonBlock className="h-4 w-4/5 rounded-full" />
      <View className="flex-row gap-1.5 py-2">
        {Array.from({ length: 4 }, (_, index) => (
          <SkeletonBlock key={index} className="h-1.5 flex-1 rounded-full" />
        ))}
      </View>
      <View className="flex-row items-center gap-3">
        <SkeletonBlock className="h-12 w-12 rounded-full" />
        <SkeletonBlock className="h-5 w-2/5 rounded-full" />
      </View>
      <SkeletonBlock className="h-16 rounded-input" />
      <SkeletonBlock className="h-14 rounded-button" />
    </Skeleton>
  );
}
