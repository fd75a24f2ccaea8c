import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';

export function SellerCardsSkeleton({ cardCount }: { cardCount: number }): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} className="gap-1.5 p-3">
          <View className="flex-row items-center gap-2.5">
            <SkeletonBlock className="h-11 w-11 rounded-full" />
            <TextLines />
          </View>
          <View className="flex-row items-center gap-2.5">
            <SkeletonBlock className="mx-2 h-9 w-7 rounded-badge" />
            <TextLines />
            <SkeletonBlock className="h-11 w-[76px] rounded-tile" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

function TextLines(): ReactNode {
  return (
    <View className="flex-1 gap-2">
      <SkeletonBlock className="h-4 w-2/5 rounded-full" />
      <SkeletonBlock className="h-3 w-3/4 rounded-full" />
    </View>
  );
}
