import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { useHeadingFocus } from './keyboard';
import { Text } from './Text';
import { space } from './theme';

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
      <Text ref={useHeadingFocus()} role="heading" aria-level={1} variant="strong" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.xs },
  title: { flex: 1 },
});
