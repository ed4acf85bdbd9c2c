import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';

import { DEMO_REEL_ASPECT_RATIO } from './demo-reel-card';

export function ProfileSkeleton() {
  return (
    <SkeletonGroup className="gap-4 px-4 pt-1">
      <View className="flex-row items-center gap-3.5">
        <Skeleton shape="circle" className="h-[88px] w-[88px]" />
        <View className="flex-1 gap-2.5">
          <Skeleton className="h-5 w-3/5" />
          <Skeleton className="h-3.5 w-4/5" />
          <Skeleton className="h-7 w-full" />
        </View>
      </View>
      <View className="gap-2">
        <Skeleton className="h-3.5 w-full" />
        <Skeleton className="h-3.5 w-2/3" />
      </View>
      <View className="flex-row gap-2">
        <Skeleton shape="block" className="h-11 flex-1" />
        <Skeleton shape="block" className="h-11 flex-1" />
      </View>
      <Skeleton shape="block" aspectRatio={DEMO_REEL_ASPECT_RATIO} />
      <Skeleton shape="block" className="h-11" />
    </SkeletonGroup>
  );
}
