import type { ServiceDetail } from '@train-times/core/api/service';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../ui/Chip';
import { SectionHeading } from '../ui/SectionHeading';
import { space } from '../ui/theme';
import { lineRows, serviceRows, type DiagramRow } from './diagram';
import { PointRow } from './PointRow';
import { portionName } from './portions';

/** More earlier points than this would push the train and the user's station off the screen. */
const MOST_UNFOLDED = 3;

function foldedCount({ boardIndex, lastReportedIndex }: ServiceDetail): number {
  const earlier = Math.min(boardIndex, lastReportedIndex ?? boardIndex);
  return earlier > MOST_UNFOLDED ? earlier : 0;
}

function Diagram({ label, rows }: { label: string; rows: DiagramRow[] }) {
  return (
    <View role="list" aria-label={label}>
      {rows.map((row, index) => (
        <PointRow key={index} row={row} />
      ))}
    </View>
  );
}

interface Props {
  service: ServiceDetail;
  rows?: DiagramRow[];
}

/** A service as a line diagram, with the train on it and its portions after it. It does not scroll by itself. */
export function CallingPoints({ service, rows = serviceRows(service) }: Props) {
  // No more is folded than on opening, so that rows do not go from under the reader as the train moves on.
  const [mostFolded, setMostFolded] = useState(() => foldedCount(service));
  const folded = Math.min(mostFolded, foldedCount(service));
  return (
    <>
      {folded > 0 && (
        <View style={styles.fold}>
          <Chip
            label={`Show from ${service.callingPoints[0]!.name}`}
            glyph={ChevronUp}
            onPress={() => setMostFolded(0)}
          />
        </View>
      )}
      <Diagram label="Calling points" rows={rows.slice(folded)} />
      {service.portions.map((portion, index) => (
        <Fragment key={index}>
          <SectionHeading title={portionName(portion)} />
          <Diagram label={portionName(portion)} rows={lineRows(portion.callingPoints, 0)} />
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ fold: { flexDirection: 'row', paddingHorizontal: space.l } });
