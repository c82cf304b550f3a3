import { Link, type ExternalPathString } from 'expo-router';
import { StyleSheet } from 'react-native';

/** A link to a web page, inside a `Text` whose size and colour it takes. Any other kind of address stays plain words. */
export function TextLink({ url, children }: { url: string; children: string }) {
  if (!isWebAddress(url)) return children;
  return (
    <Link href={url} target="_blank" rel="noreferrer" style={styles.link}>
      {children}
    </Link>
  );
}

export const isWebAddress = (url: string): url is ExternalPathString => /^https?:\/\//i.test(url);

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
