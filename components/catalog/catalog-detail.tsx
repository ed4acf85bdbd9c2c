import { type ComponentProps, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryView } from '@/components/query-view';
import { showActionSheet } from '@/components/ui/dialogs';
import { IconButton } from '@/components/ui/icon-button';
import { PhotoCarousel } from '@/components/ui/photo-carousel';
import { PHOTO_HEADER_HEIGHT, PhotoHeader } from '@/components/ui/photo-header';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { useGoBack } from '@/components/ui/screen-header';
import { SkeletonDetail } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentUser } from '@/hooks/use-current-user';
import { useSafetyActions } from '@/hooks/use-safety-actions';
import { hasErrorStatus } from '@/lib/api/api-error';
import type { CatalogItem } from '@/lib/api/generated';

import { CatalogStatusBanner } from './catalog-status';
import { type OwnerControls, useOwnerActions } from './use-owner-actions';

const GALLERY_ASPECT_RATIO = 1.2;

type ItemQueryViewProps<Item> = Omit<ComponentProps<typeof QueryView<Item>>, 'skeleton'> & {
  header?: 'back' | 'close';
};

/** Renders the whole screen that `children` returns, or a screen with the query's loading or failed state. */
export function ItemQueryView<Item>({ header = 'back', ...viewProps }: ItemQueryViewProps<Item>) {
  const { query, children } = viewProps;
  if (query.data !== undefined && !hasErrorStatus(query.error, 404)) return children(query.data);
  return (
    <Screen header={header}>
      <QueryView {...viewProps} skeleton={<SkeletonDetail />} />
    </Screen>
  );
}

type GalleryHeaderProps = { item: CatalogItem; ownerControls: OwnerControls; isOverPhoto: boolean };

function GalleryHeader({ item, ownerControls, isOverPhoto }: GalleryHeaderProps) {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const subject = { subjectType: item.itemType, subjectId: item.id };
  const safetyActions = useSafetyActions({ ...subject, author: item.owner, onBlocked: goBack });
  const ownerActions = useOwnerActions(item, ownerControls);
  const actions = useCurrentUser().id === item.ownerId ? ownerActions : safetyActions;

  return (
    <PhotoHeader title={item.title} isOverPhoto={isOverPhoto}>
      {item.status === 'live' && (
        <IconButton
          icon="share-outline"
          accessibilityLabel="Share"
          onPress={() => navigation.navigate('Share', subject)}
        />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel="More options"
        onPress={() => showActionSheet({ actions })}
      />
    </PhotoHeader>
  );
}

type CatalogDetailProps = {
  item: CatalogItem;
  ownerControls: OwnerControls;
  onRefresh: () => Promise<unknown>;
  /** The lines under the title, such as the rating and tags. */
  summary: ReactNode;
  footer: ReactNode;
  /** The sections of the screen. */
  children: ReactNode;
};

/** The detail screen of a listing or location: gallery, Share and the "..." menu, title and status. */
export function CatalogDetail({
  item,
  ownerControls,
  onRefresh,
  summary,
  footer,
  children,
}: CatalogDetailProps) {
  const [isOverPhoto, setIsOverPhoto] = useState(true);
  const galleryHeight = useWindowDimensions().width / GALLERY_ASPECT_RATIO;
  const galleryEndOffset = galleryHeight - PHOTO_HEADER_HEIGHT - useSafeAreaInsets().top;

  return (
    <Screen header="none" footer={footer}>
      <ScrollBody
        className="gap-4"
        onRefresh={onRefresh}
        onScroll={({ nativeEvent }) => setIsOverPhoto(nativeEvent.contentOffset.y < galleryEndOffset)}
        scrollEventThrottle={32}
      >
        <PhotoCarousel photos={item.photos} aspectRatio={GALLERY_ASPECT_RATIO} counterPosition="bottom" />
        <View className="gap-5 px-4">
          <CatalogStatusBanner item={item} />
          <View className="gap-2">
            <Text variant="detailTitle" role="heading">
              {item.title}
            </Text>
            {summary}
          </View>
          {children}
        </View>
      </ScrollBody>
      <GalleryHeader item={item} ownerControls={ownerControls} isOverPhoto={isOverPhoto} />
    </Screen>
  );
}
