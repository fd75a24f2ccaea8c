import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { useIsShortScreen } from '../../theme/screenSize';

export function OrderCardsSkeleton(): ReactNode {
  const cardCount = useIsShortScreen() ? 2 : 3;
  return (
    <Skeleton>
      <SkeletonBlock className="h-3.5 w-20 rounded-full" />
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <View className="flex-row items-center gap-2.5">
            <SkeletonBlock className="h-11 w-11 rounded-input" />
            <SkeletonBlock className="h-4 w-2/5 rounded-full" />
          </View>
          <Divider />
          <View className="h-11 justify-center gap-2">
            <SkeletonBlock className="h-3 w-1/2 rounded-full" />
            <SkeletonBlock className="h-4 w-1/4 rounded-full" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
