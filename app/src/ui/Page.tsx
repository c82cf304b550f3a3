import { ScrollView, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from './theme';

/** The scrolling body of a screen that has no tab bar under it, clear of the home bar. */
export function Page(props: Pick<ScrollViewProps, 'children' | 'refreshControl'>) {
  const paddingBottom = useSafeAreaInsets().bottom + space.xl;
  return <ScrollView {...props} contentContainerStyle={{ flexGrow: 1, paddingBottom }} />;
}
