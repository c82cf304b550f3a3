import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, space, usePalette } from './theme';

interface Props {
  platform: string | null;
  /** Where the train was to leave from, if that has changed. */
  formerPlatform?: string | null;
}

export function PlatformBadge({ platform, formerPlatform = null }: Props) {
  const palette = usePalette();
  const hasChanged = platform !== null && formerPlatform !== null;
  return (
    <View style={styles.column}>
      <View
        style={[styles.badge, platform !== null && { backgroundColor: hasChanged ? palette.warning : palette.well }]}
      >
        {platform !== null && (
          <Text variant="tag" colour={hasChanged ? 'onInk' : 'muted'} style={styles.caption}>
            Plat
          </Text>
        )}
        <Text variant="heading" colour={hasChanged ? 'onInk' : platform === null ? 'muted' : 'ink'}>
          {platform ?? '–'}
        </Text>
      </View>
      {hasChanged && (
        <Text variant="tag" colour="warning">
          was {formerPlatform}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: 2 },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 44,
    minHeight: 46,
    padding: space.xs,
    borderRadius: radius.m,
  },
  caption: { fontSize: 11, marginBottom: -2 },
});
