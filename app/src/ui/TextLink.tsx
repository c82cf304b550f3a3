import { Platform, StyleSheet, Text } from 'react-native';
import { openUrl } from '../platform/open-url';

/** A link to a web page, inside a `Text` whose size and colour it takes. Any other kind of address stays plain words. */
export function TextLink({ url, children }: { url: string; children: string }) {
  if (!isWebAddress(url)) return children;
  // Expo Router's Link would load the router before the launch board is painted.
  const linkProps =
    Platform.OS === 'web'
      ? { href: url, hrefAttrs: { target: '_blank', rel: 'noreferrer' } }
      : { onPress: () => openUrl(url) };
  return (
    <Text {...linkProps} role="link" style={styles.link}>
      {children}
    </Text>
  );
}

export const isWebAddress = (url: string): boolean => /^https?:\/\//i.test(url);

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
