import { observer } from 'mobx-react-lite';
import { ScrollView, StyleSheet } from 'react-native';
import { useAppModel } from '../model/app-model';
import { usePalette } from '../ui/theme';
import { FollowList } from './FollowList';

/** Stays in view above the board. With several follows or large text it scrolls, so that the board keeps most room. */
export const PinnedFollows = observer(function PinnedFollows() {
  const { hairline } = usePalette();
  if (useAppModel().following.follows.length === 0) return null;
  return (
    <ScrollView scrollsToTop={false} style={[styles.pinned, { borderColor: hairline }]}>
      <FollowList />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  pinned: { flexGrow: 0, flexShrink: 0, maxHeight: '42%', borderBottomWidth: StyleSheet.hairlineWidth },
});
