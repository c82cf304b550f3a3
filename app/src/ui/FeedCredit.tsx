import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { space } from './theme';

/** The line that each network's live data asks to be shown with. */
export const FEED_CREDITS = {
  rail: { words: 'Powered by National Rail Enquiries', url: 'https://www.nationalrail.co.uk' },
  underground: { words: 'Powered by TfL Open Data', url: 'https://tfl.gov.uk/info-for/open-data-users/' },
};

export function FeedCredit({ network }: { network: keyof typeof FEED_CREDITS }) {
  const { words, url } = FEED_CREDITS[network];
  return (
    <Text variant="detail" colour="muted" style={styles.credit}>
      <TextLink url={url}>{words}</TextLink>
    </Text>
  );
}

const styles = StyleSheet.create({ credit: { padding: space.l, textAlign: 'center' } });
