import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { SafetyText } from './SafetyText';

/** A whole screen, which stands in front of whatever must not be used before it is read. */
export function SafetyNotice({ onAccept }: { onAccept: () => void }) {
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.body}>
        <Text role="heading" aria-level={1} variant="title" style={styles.title}>
          Stay safe near the railway
        </Text>
        <SafetyText />
      </ScrollView>
      <View style={[styles.foot, { marginBottom: useSafeAreaInsets().bottom }]}>
        <Button label="Accept" onPress={onAccept} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: 'center' },
  title: { paddingHorizontal: space.xl, paddingTop: space.xl, paddingBottom: space.s },
  foot: { paddingHorizontal: space.xl, paddingVertical: space.l },
});
