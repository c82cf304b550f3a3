import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useAppModel } from '../model/app-model';
import { openSettings } from '../platform/open-settings';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { useRoomForText } from '../ui/use-room-for-text';
import { FollowCard } from './FollowCard';

export const FollowList = observer(function FollowList() {
  const { following } = useAppModel();
  const { follows, activeFollows } = following;
  return (
    <View role="region" aria-label="Followed trains" style={styles.follows}>
      {follows.map((follow) => (
        <FollowCard key={follow.id} follow={follow} onStop={() => void following.stopFollow(follow)} />
      ))}
      {activeFollows.some(({ registration }) => registration !== 'alerts') && (
        <InAppOnlyNote isPermissionRefused={following.isPermissionRefused} />
      )}
    </View>
  );
});

function InAppOnlyNote({ isPermissionRefused }: { isPermissionRefused: boolean }) {
  return (
    <View style={styles.note}>
      <Text variant="detail" colour="muted" style={useRoomForText(200)}>
        {isPermissionRefused
          ? 'Notifications are off, so alerts come only while the app is open.'
          : 'Alerts come only while the app is open.'}
      </Text>
      {isPermissionRefused && openSettings && (
        <Touchable label="Turn on notifications" onPress={openSettings} style={styles.action}>
          <Text variant="label">Turn on</Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  follows: { gap: space.s, padding: space.s },
  note: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingHorizontal: space.s },
  action: { justifyContent: 'center', paddingHorizontal: space.s },
});
