import { Fragment, startTransition, useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import type { ListProps } from './List';

const INITIAL_ROW_COUNT = 10;
const BATCH_ROW_COUNT = 6;
/** More rows are rendered while the last is within two screens of the visible ones. */
const LOOKAHEAD_MARGIN = '200% 0px';

/**
 * Appends rows as the user nears the last one, in transitions, which React renders between frames.
 *
 * In a browser, FlashList measures the rows of a covered screen as having no height, and its recycled rows reach the
 * keyboard and screen readers out of order. FlatList renders and measures rows synchronously, which drops frames.
 */
export function List<Item>({ subject, data, keyExtractor, renderItem, ...props }: ListProps<Item>) {
  const scrollView = useRef<ScrollView & HTMLElement>(null);
  const sentinel = useRef<HTMLDivElement>(null);
  const [rendered, setRendered] = useState({ subject, rowCount: INITIAL_ROW_COUNT });
  if (rendered.subject !== subject) setRendered({ subject, rowCount: INITIAL_ROW_COUNT });
  const hasMoreRows = rendered.rowCount < data.length;

  useEffect(() => scrollView.current?.scrollTo({ y: 0, animated: false }), [subject]);
  useEffect(() => {
    if (!hasMoreRows) return;
    const renderBatch = () => setRendered({ ...rendered, rowCount: rendered.rowCount + BATCH_ROW_COUNT });
    const observer = new IntersectionObserver(
      (entries) => entries.some(({ isIntersecting }) => isIntersecting) && startTransition(renderBatch),
      { root: scrollView.current, rootMargin: LOOKAHEAD_MARGIN },
    );
    observer.observe(sentinel.current!);
    return () => observer.disconnect();
  }, [rendered, hasMoreRows]);

  return (
    <ScrollView ref={scrollView} refreshControl={props.refreshControl} keyboardShouldPersistTaps="handled">
      {props.ListHeaderComponent}
      {data.length === 0 && props.ListEmptyComponent}
      {data.slice(0, rendered.rowCount).map((item) => (
        <Fragment key={keyExtractor(item)}>{renderItem({ item })}</Fragment>
      ))}
      <div ref={sentinel} />
      {props.ListFooterComponent}
    </ScrollView>
  );
}
