import type { Formation } from '@train-times/core/api/service';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Toilet from 'lucide-react-native/icons/toilet';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../ui/font-scale';
import { Icon } from '../ui/Icon';
import { spoken } from '../ui/phrases';
import { Text } from '../ui/Text';
import { useIsStacked } from '../ui/text-scale';
import { radius, space, usePalette } from '../ui/theme';

type Coach = Formation['coaches'][number];

const LABEL_POINTS = 20;
const SEATING = { first: 'first class', standard: 'standard class', mixed: 'first and standard class' };
const TOILETS = {
  standard: { words: 'toilet', glyph: Toilet },
  accessible: { words: 'accessible toilet', glyph: Accessibility },
};

function CoachDrawing({ label, seating, toilet, loadingPercent }: Coach) {
  const { ink, muted, ground } = usePalette();
  // With large text the train takes several lines, on which the coaches must still be of one length.
  const fixedWidth = { flexGrow: 0, width: LABEL_POINTS * useFontScale() };
  const words = spoken(
    `Coach ${label}`,
    seating && SEATING[seating],
    toilet && TOILETS[toilet].words,
    loadingPercent !== null && `${loadingPercent}% full`,
  );
  return (
    <View accessible role="img" aria-label={words} style={[styles.coach, useIsStacked() && fixedWidth]}>
      <Text variant="tag">{label}</Text>
      <View style={[styles.body, { borderColor: ink, backgroundColor: ground }]}>
        <View style={{ height: `${loadingPercent ?? 0}%`, backgroundColor: muted }} />
      </View>
      {seating && seating !== 'standard' && <Text variant="tag">1st</Text>}
      {toilet && <Icon glyph={TOILETS[toilet].glyph} size={14} />}
    </View>
  );
}

function loadingWords(coaches: Coach[]): string | null {
  const loadings = coaches.flatMap(({ loadingPercent }) => loadingPercent ?? []);
  if (loadings.length === 0) return null;
  const least = Math.min(...loadings);
  const quietest = coaches.filter(({ loadingPercent }) => loadingPercent === least).map(({ label }) => label);
  const key = 'Shading shows how full each coach is.';
  return quietest.length === loadings.length ? key : `Most room in coach ${quietest.join(' or ')}. ${key}`;
}

/** The train, coach by coach, each filled as far as it is loaded. */
export function Coaches({ coaches }: { coaches: Coach[] }) {
  const loading = loadingWords(coaches);
  return (
    <>
      <View style={styles.train}>
        {coaches.map((coach, index) => (
          <CoachDrawing key={index} {...coach} />
        ))}
      </View>
      {loading && (
        <Text variant="detail" colour="muted">
          {loading}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  train: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 2, rowGap: space.s },
  coach: { flexGrow: 1, alignItems: 'center', gap: 3, minWidth: 24, maxWidth: 64 },
  body: {
    alignSelf: 'stretch',
    justifyContent: 'flex-end',
    height: 22,
    borderWidth: 1.5,
    borderRadius: radius.s,
    overflow: 'hidden',
  },
});
