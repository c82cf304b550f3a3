import { geographyCredits, type Credit } from '@train-times/data/credits';
import { StyleSheet, View } from 'react-native';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';
import { space, usePalette } from '../ui/theme';

const CREDITS: readonly Credit[] = [
  {
    subject: 'Rail times and incidents',
    text: 'Powered by National Rail Enquiries, with data from Rail Delivery Group. Neither endorses this app.',
    licences: [],
  },
  {
    subject: 'Underground times and status',
    text: 'Powered by TfL Open Data. Transport for London does not endorse this app.',
    licences: [],
  },
  { subject: 'Train details', text: 'Contains information of Network Rail Infrastructure Limited.', licences: [] },
  ...geographyCredits,
];

export function CreditsSection() {
  const { hairline } = usePalette();
  return (
    <>
      <SectionHeading title="Data credits" />
      {CREDITS.map(({ subject, text, licences }) => (
        <View key={subject} style={[styles.credit, { borderColor: hairline }]}>
          <Text variant="label">{subject}</Text>
          <Text variant="detail" colour="muted">
            {text}
          </Text>
          {licences.map(({ name, url }) => (
            <Text key={name} variant="detail" colour="muted">
              <TextLink url={url}>{name}</TextLink>
            </Text>
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  credit: { gap: 6, paddingHorizontal: space.l, paddingVertical: space.m, borderTopWidth: StyleSheet.hairlineWidth },
});
