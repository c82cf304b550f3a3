import type { BoardContent } from '../widget-content';
import { EDGE_PADDING, type Toolkit, type WidgetSize } from './primitives';
import { NarrowRow, WideRow } from './Rows';
import { Section } from './Section';

interface Props {
  toolkit: Toolkit;
  content: BoardContent;
  size: WidgetSize;
  rowCount: number;
}

export function MessageLayout({ toolkit: { Box, Label, palette }, message }: { toolkit: Toolkit; message: string }) {
  return (
    <Box width="fill" height="flex" isCentred paddingHorizontal={EDGE_PADDING}>
      <Label text={message} fontSize={14} isBold maxLineCount={3} colour={palette.muted} />
    </Box>
  );
}

/** Always lays out `rowCount` equal slots, so that rows keep their positions on a short board. */
function RowList({ toolkit, content: { rows, emptyMessage }, size, rowCount }: Props) {
  if (rows.length === 0) return <MessageLayout toolkit={toolkit} message={emptyMessage} />;
  const { Box } = toolkit;
  const Row = size === 'small' ? NarrowRow : WideRow;
  const slots = Array.from({ length: rowCount }, (_, index) => rows[index]);
  return (
    <Box width="fill" height="flex" paddingHorizontal={EDGE_PADDING}>
      {slots.map((row, index) => (
        <Box key={index} isRow width="fill" height="flex">
          {row && <Row toolkit={toolkit} row={row} />}
        </Box>
      ))}
    </Box>
  );
}

function Buttons({ toolkit: { Box, Button, palette }, content }: Props) {
  return (
    <Box isRow>
      {content.canSwap && <Button action="swap" palette={palette} />}
      <Button action="refresh" palette={palette} />
    </Box>
  );
}

function NarrowLayout(props: Props) {
  const { Box, Label, palette } = props.toolkit;
  const { stationName, freshness } = props.content;
  return (
    <Box width="fill" height="fill" paddingTop={9}>
      <Box width="fill" paddingHorizontal={EDGE_PADDING}>
        <Label text={stationName} fontSize={12} width="fill" isBold colour={palette.muted} />
      </Box>
      <RowList {...props} />
      <Box isRow width="fill" paddingLeft={EDGE_PADDING}>
        <Box width="flex">
          <Label text={freshness.label} fontSize={11} colour={palette[freshness.tone]} />
          <Label text={freshness.dataTime} fontSize={11} colour={palette[freshness.tone]} />
        </Box>
        <Buttons {...props} />
      </Box>
    </Box>
  );
}

function WideLayout(props: Props) {
  const { toolkit, size } = props;
  const { Box, Label, palette } = toolkit;
  const { stationName, freshness, disruption, sections } = props.content;
  const freshnessText = `${freshness.label} ${freshness.dataTime}`.trim();
  return (
    <Box width="fill" height="fill" paddingTop={3} paddingBottom={size === 'large' ? 10 : 7}>
      <Box isRow width="fill" paddingLeft={EDGE_PADDING} paddingRight={5}>
        <Box width="flex">
          <Label text={stationName} fontSize={15} width="fill" isBold colour={palette.ink} />
          <Box isRow width="fill" gap={8}>
            <Label text={freshnessText} fontSize={11} colour={palette[freshness.tone]} />
            {disruption && (
              <Label text={disruption.text} fontSize={11} width="flex" isBold colour={palette[disruption.tone]} />
            )}
          </Box>
        </Box>
        <Buttons {...props} />
      </Box>
      <RowList {...props} />
      {size === 'large' &&
        sections.map((section) => <Section key={section.title} toolkit={toolkit} section={section} />)}
    </Box>
  );
}

export function BoardLayout(props: Props) {
  return props.size === 'small' ? <NarrowLayout {...props} /> : <WideLayout {...props} />;
}
