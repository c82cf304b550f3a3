import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { useHeadingFocus } from './keyboard';
import { Text } from './Text';
import { space } from './theme';
import { useRoomForText } from './use-room-for-text';

/** A screen that was opened by a link may have nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The top of a screen that opens over the tabs: the way back, its title, and any icon buttons. */
export function ScreenHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View style={styles.header}>
      <IconButton label="Back" glyph={ArrowLeft} onPress={goBack} />
      <Text ref={useHeadingFocus()} role="heading" aria-level={1} variant="strong" style={useRoomForText(60)}>
        {title}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs, padding: space.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginLeft: 'auto' },
});
