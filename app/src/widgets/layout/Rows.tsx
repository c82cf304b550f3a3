import type { WidgetRow } from '@train-times/core/api/widget';
import { lineColour } from '../../underground/line-colour';
import type { Toolkit } from './primitives';

interface RowProps {
  toolkit: Toolkit;
  row: WidgetRow;
}

export function LineMark({ toolkit: { Box, scheme }, lineId }: { toolkit: Toolkit; lineId: string }) {
  return <Box width={4} height={12} borderRadius={2} background={lineColour(lineId, scheme)} />;
}

function PlatformBadge({ toolkit: { Box, Label, palette }, row: { platform, isPlatformChanged } }: RowProps) {
  const background = isPlatformChanged ? palette.warning : palette.well;
  const colour = isPlatformChanged ? palette.onInk : palette.ink;
  return (
    <Box width={26} height={15} isCentred borderRadius={5} background={platform === null ? undefined : background}>
      <Label text={platform ?? '–'} fontSize={11} isBold colour={platform === null ? palette.muted : colour} />
    </Box>
  );
}

function getHeadlineStyle({ toolkit: { palette }, row: { isCancelled } }: RowProps) {
  return { colour: isCancelled ? palette.muted : palette.ink, isStruckThrough: isCancelled };
}

/** One line: time, destination, status, platform. */
export function WideRow({ toolkit, row }: RowProps) {
  const { Box, Label, palette } = toolkit;
  const headline = getHeadlineStyle({ toolkit, row });
  return (
    <Box isRow width="fill" gap={6}>
      <Label text={row.time} fontSize={14} width={42} isBold {...headline} />
      <Label text={row.destination} fontSize={14} width="flex" {...headline} />
      <Label text={row.status} fontSize={12} isBold colour={palette[row.tone]} />
      {row.lineId !== null && <LineMark toolkit={toolkit} lineId={row.lineId} />}
      <PlatformBadge toolkit={toolkit} row={row} />
    </Box>
  );
}

/** Two lines, grouped by a bar in the colour of the status or the Underground line. */
export function NarrowRow({ toolkit, row }: RowProps) {
  const { Box, Label, palette, scheme } = toolkit;
  const headline = getHeadlineStyle({ toolkit, row });
  const barColour = row.lineId === null ? palette[row.tone] : lineColour(row.lineId, scheme);
  return (
    <Box isRow width="fill" gap={5}>
      <Box width={3} height={24} borderRadius={1.5} background={barColour} />
      <Box width="flex">
        <Box isRow width="fill" gap={3}>
          <Label text={row.time} fontSize={13} width={39} isBold {...headline} />
          <Label text={row.status} fontSize={11} width="flex" isBold colour={palette[row.tone]} />
        </Box>
        <Box isRow width="fill" gap={3}>
          <Label text={row.destination} fontSize={11} width="flex" {...headline} />
          {row.platform !== null && (
            <Label
              text={`P${row.platform}`}
              fontSize={11}
              isBold
              colour={row.isPlatformChanged ? palette.warning : palette.ink}
            />
          )}
        </Box>
      </Box>
    </Box>
  );
}
