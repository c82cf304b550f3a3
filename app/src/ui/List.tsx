import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';

export interface ListProps<Item> extends Pick<ScrollViewProps, 'refreshControl'> {
  /** What it is a list of. It returns to the top when this changes. */
  subject?: string | null;
  data: readonly Item[];
  keyExtractor: (item: Item) => string;
  renderItem: (info: { item: Item }) => ReactElement;
  getItemType?: (item: Item) => string;
  ListHeaderComponent?: ReactElement;
  ListEmptyComponent?: ReactElement;
  ListFooterComponent?: ReactElement | null;
}

/** A list of any length, which draws only the rows near the screen. */
export function List<Item>({ subject, ...props }: ListProps<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);
  return (
    <FlashList
      {...props}
      ref={list}
      // Further down, the rows being read hold still as those above them come and go. At the top, the header does.
      maintainVisibleContentPosition={{ disabled: !isScrolled }}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
    />
  );
}
