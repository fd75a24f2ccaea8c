import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';

const CARD_COUNT = 3;

export function CatalogSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock className="mt-1 h-3.5 w-12 rounded-full" />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <View className="flex-row items-center gap-3">
            <SkeletonBlock className="h-[62px] w-[62px] rounded-input" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-4 w-3/4 rounded-full" />
              <SkeletonBlock className="h-4 w-2/5 rounded-full" />
            </View>
            <SkeletonBlock className="h-[30px] w-[50px] rounded-full" />
          </View>
          <Divider />
          <SkeletonBlock className="h-9 w-28 self-end rounded-full" />
        </Card>
      ))}
    </Skeleton>
  );
}
