import { useEffect, useRef } from 'react';
import { FlatList } from 'react-native';
import type { ListProps } from './List';

const SCREENS_DRAWN = 5;

/**
 * In a browser, FlashList measures the rows of a covered screen as having no height, and stays blank afterwards. Its
 * recycled rows also reach the keyboard and screen readers out of order.
 */
export function List<Item>({ subject, ...props }: ListProps<Item>) {
  const list = useRef<FlatList<Item>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);
  return <FlatList {...props} ref={list} windowSize={SCREENS_DRAWN} />;
}
