import type { CallingPoint, ServiceDetail } from '@train-times/core/api/service';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../ui/Chip';
import { SectionHeading } from '../ui/SectionHeading';
import { space } from '../ui/theme';
import type { Stretch } from './DiagramLine';
import { PointRow } from './PointRow';
import { meetingWords, portionName } from './portions';
import { trainPlaceOf } from './progress';
import { serviceStatus } from './service-status';

/** More earlier points than this would push the train and the user's station off the screen. */
const MOST_UNFOLDED = 3;

/** The line from the point before `index` to that point. */
function stretchTo(points: CallingPoint[], index: number): Stretch {
  const [from, to] = [points[index - 1], points[index]];
  if (!from || !to) return 'none';
  return to.actual === null && !(from.isCancelled && to.isCancelled) ? 'ahead' : 'spent';
}

function foldedCount({ boardIndex, lastReportedIndex }: ServiceDetail): number {
  const earlier = Math.min(boardIndex, lastReportedIndex ?? boardIndex);
  return earlier > MOST_UNFOLDED ? earlier : 0;
}

/** A service as a line diagram, with the train on it and its portions after it. It does not scroll by itself. */
export function CallingPoints({ service }: { service: ServiceDetail }) {
  const { callingPoints, portions, boardIndex } = service;
  // Fixed on opening, so that rows do not fold away under the reader as the train moves on.
  const [folded, setFolded] = useState(() => foldedCount(service));
  const place = trainPlaceOf(service);
  const train = place && { ...place, tone: serviceStatus(service).tone };
  return (
    <>
      {folded > 0 && (
        <View style={styles.fold}>
          <Chip label={`Show from ${callingPoints[0]!.name}`} glyph={ChevronUp} onPress={() => setFolded(0)} />
        </View>
      )}
      <View role="list" aria-label="Calling points">
        {callingPoints.map(
          (point, index) =>
            index >= Math.min(folded, boardIndex) && (
              <PointRow
                key={index}
                point={point}
                above={train?.index === index && train.isThere && index > 0 ? 'spent' : stretchTo(callingPoints, index)}
                below={train && index < train.index ? 'spent' : stretchTo(callingPoints, index + 1)}
                train={train?.index === index ? train : null}
                isBoardStation={index === boardIndex}
                notes={portions.filter(({ atIndex }) => atIndex === index).map(meetingWords)}
              />
            ),
        )}
      </View>
      {portions.map((portion, index) => (
        <Fragment key={index}>
          <SectionHeading title={portionName(portion)} />
          <PortionPoints points={portion.callingPoints} />
        </Fragment>
      ))}
    </>
  );
}

function PortionPoints({ points }: { points: CallingPoint[] }) {
  return (
    <View role="list">
      {points.map((point, index) => (
        <PointRow
          key={index}
          point={point}
          above={stretchTo(points, index)}
          below={stretchTo(points, index + 1)}
          train={null}
          isBoardStation={false}
          notes={[]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ fold: { flexDirection: 'row', paddingHorizontal: space.l } });
