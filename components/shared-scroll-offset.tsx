import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { createContext, type ReactNode, type RefObject, use, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

const ScrollOffsetContext = createContext<StoreApi<{ offset: number }> | null>(null);

/** Wraps PaginatedLists that replace one another under the same header, so that the header stays in place. */
export function SharedScrollOffset({ children }: { children: ReactNode }) {
  const [store] = useState(() => createStore(() => ({ offset: 0 })));
  return <ScrollOffsetContext value={store}>{children}</ScrollOffsetContext>;
}

type SharedScrollProps = Pick<FlashListProps<unknown>, 'onScroll' | 'onContentSizeChange'> & {
  /** The content height that reaches the previous list's offset, even while this list is empty. */
  minHeight?: number;
};

/** Starts a list at the previous list's offset. Does nothing outside a SharedScrollOffset. */
export function useSharedScrollOffset<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
): SharedScrollProps {
  const store = use(ScrollOffsetContext);
  const { height: windowHeight } = useWindowDimensions();
  const [initialOffset] = useState(() => store?.getState().offset ?? 0);
  const isRestorePendingRef = useRef(initialOffset > 0);
  if (!store) return {};

  return {
    minHeight: initialOffset > 0 ? initialOffset + windowHeight : undefined,
    onScroll: ({ nativeEvent }) => store.setState({ offset: nativeEvent.contentOffset.y }),
    onContentSizeChange(_width, height) {
      if (!isRestorePendingRef.current || height === 0) return;
      isRestorePendingRef.current = false;
      listRef.current?.scrollToOffset({ offset: initialOffset, animated: false });
    },
  };
}
