import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { space } from './theme';

export function SectionHeading({ title }: { title: string }) {
  return (
    <Text role="heading" aria-level={2} variant="label" colour="muted" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.l, paddingTop: space.xl, paddingBottom: space.s },
});
