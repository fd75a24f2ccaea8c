import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { useIsShortScreen, useShouldStackRow } from '../../theme/screenSize';

/** Two columns, or one on a narrow screen. A last child without a neighbour fills its row. */
export function ProductGrid({ children }: { children: ReactNode }): ReactNode {
  const widthClass = useShouldStackRow() ? 'w-full' : 'w-1/2';
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Children.map(children, (child) => (
        <View className={`grow p-1.5 ${widthClass}`}>{child}</View>
      ))}
    </View>
  );
}

export function ProductGridSkeleton(): ReactNode {
  const cardCount = useIsShortScreen() ? 2 : 4;
  return (
    <Skeleton>
      <SkeletonBlock className="h-6 w-16 rounded-full" />
      <ProductGrid>
        {Array.from({ length: cardCount }, (_, index) => (
          <ProductCardSkeleton key={index} />
        ))}
      </ProductGrid>
    </Skeleton>
  );
}

function ProductCardSkeleton(): ReactNode {
  const isWide = useShouldStackRow();
  return (
    <Card className={`gap-2.5 p-2 ${isWide ? 'flex-row items-end' : ''}`}>
      <SkeletonBlock className={`h-[104px] rounded-input ${isWide ? 'w-2/5' : ''}`} />
      <View className="grow gap-2.5 pl-1.5">
        <SkeletonBlock className="h-4 w-3/4 rounded-full" />
        <SkeletonBlock className="h-3 w-1/2 rounded-full" />
        <SkeletonBlock className="h-11 w-11 self-end rounded-full" />
      </View>
    </Card>
  );
}
