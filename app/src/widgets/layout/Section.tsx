import type { WidgetSection, WidgetStatus } from '@train-times/core/api/widget';
import { EDGE_PADDING, type Toolkit } from './primitives';
import { LineMark } from './Rows';

function StatusRow({ toolkit, status }: { toolkit: Toolkit; status: WidgetStatus }) {
  const { Box, Label, palette } = toolkit;
  return (
    <Box isRow width="fill" height={16} gap={6}>
      {status.lineIds.length > 0 && (
        <Box isRow gap={2}>
          {status.lineIds.map((lineId) => (
            <LineMark key={lineId} toolkit={toolkit} lineId={lineId} />
          ))}
        </Box>
      )}
      <Label text={status.subject} fontSize={12} width="flex" colour={palette.ink} />
      {status.text !== '' && <Label text={status.text} fontSize={12} isBold colour={palette[status.tone]} />}
    </Box>
  );
}

export function Section({ toolkit, section }: { toolkit: Toolkit; section: WidgetSection }) {
  const { Box, Label, palette } = toolkit;
  const { title, summary, statuses } = section;
  return (
    <Box width="fill" paddingTop={4} paddingHorizontal={EDGE_PADDING}>
      <Box width="fill" height={1} background={palette.hairline} />
      <Box isRow width="fill" height={20} paddingTop={3}>
        <Label text={title} fontSize={11} width="flex" isBold colour={palette.muted} />
        <Label text={summary.text} fontSize={11} colour={palette[summary.tone]} />
      </Box>
      {statuses.map((status, index) => (
        <StatusRow key={index} toolkit={toolkit} status={status} />
      ))}
    </Box>
  );
}
