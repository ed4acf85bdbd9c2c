import { View } from 'react-native';

import { Skeleton, SkeletonGrid, SkeletonGroup } from '@/components/ui/skeleton';

export function PostSkeleton({ count = 2 }: { count?: number }) {
  return (
    <SkeletonGroup className="gap-2">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="border-y border-border bg-surface">
          <View className="flex-row items-center gap-3 px-4 py-2.5">
            <Skeleton shape="circle" className="h-10 w-10" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-2/5" />
              <Skeleton className="h-3 w-3/5" />
            </View>
          </View>
          <Skeleton shape="square" aspectRatio={4 / 3} />
          <View className="gap-2.5 p-4">
            <Skeleton className="h-5 w-1/3" />
            <Skeleton className="h-3.5 w-4/5" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

export function PostGridSkeleton() {
  return <SkeletonGrid count={12} columnCount={3} aspectRatio={1} hasCaptions={false} className="" />;
}
