import { isProAt } from '@train-times/core/subscriptions/pro-deadline';
import type { Instant } from '@train-times/core/time/instant';
import type { ReactElement } from 'react';
import { FlexWidget, type HexColor, type WidgetInfo, type WidgetRepresentation } from 'react-native-android-widget';
import { BoardLayout, MessageLayout } from '../layout/BoardLayout';
import { CORNER_RADIUS, createToolkit, type Toolkit } from '../layout/primitives';
import { createBoardContent, MESSAGES, type BoardContent } from '../widget-content';
import { androidPrimitives } from './android-primitives';
import { fitLayout } from './fit-layout';
import type { WidgetStore } from './widget-store';

/** Renders both colour schemes, so that the launcher can switch between them without running the app. */
function renderSchemes(
  url: string | undefined,
  accessibilityLabel: string,
  renderLayout: (toolkit: Toolkit) => ReactElement,
): WidgetRepresentation {
  const renderFrame = (toolkit: Toolkit) => (
    <FlexWidget
      clickAction={url ? 'OPEN_URI' : 'OPEN_APP'}
      clickActionData={url ? { uri: url } : {}}
      accessibilityLabel={accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        borderRadius: CORNER_RADIUS,
        backgroundColor: toolkit.palette.raised as HexColor,
      }}
    >
      {renderLayout(toolkit)}
    </FlexWidget>
  );
  return {
    light: renderFrame(createToolkit(androidPrimitives, 'light')),
    dark: renderFrame(createToolkit(androidPrimitives, 'dark')),
  };
}

function renderMessage(message: string, url: string | undefined): WidgetRepresentation {
  return renderSchemes(url, message, (toolkit) => <MessageLayout toolkit={toolkit} message={message} />);
}

/** The widget is one bitmap, so TalkBack can only read it from one label. */
function describeBoard(content: BoardContent, { size, rowCount }: ReturnType<typeof fitLayout>): string {
  const { stationName, freshness, rows, emptyMessage, disruption, sections } = content;
  const rowLabels = rows.slice(0, rowCount).map((row) => row.accessibilityLabel);
  const sectionLabels = sections.flatMap(({ title, summary, statuses }) => [
    `${title}: ${summary.text}`,
    ...statuses.map(({ subject, text }) => (text ? `${subject}: ${text}` : subject)),
  ]);
  const sentences = [
    stationName,
    `${freshness.label} ${freshness.dataTime}`.trim(),
    ...(rows.length > 0 ? rowLabels : [emptyMessage]),
    size !== 'small' && disruption?.text,
    ...(size === 'large' ? sectionLabels : []),
  ];
  return sentences.filter(Boolean).join('. ');
}

export function renderAndroidWidget(
  store: WidgetStore,
  { widgetId, width, height }: WidgetInfo,
  { now, isRefreshing }: { now: Instant; isRefreshing: boolean },
): WidgetRepresentation {
  const snapshot = store.getSnapshot();
  if (!snapshot || !isProAt(snapshot.entitlement, now)) return renderMessage(MESSAGES.locked, snapshot?.settingsUrl);
  const station = store.getStation(widgetId);
  if (!station) return renderMessage(MESSAGES.noStation, snapshot.settingsUrl);

  const { board, hasRefreshFailed } = store.getBoard(station.id);
  const settledState = hasRefreshFailed ? 'failed' : 'idle';
  const refreshState = isRefreshing ? 'pending' : settledState;
  const canSwap = snapshot.stations.length > 1;
  const content = createBoardContent({ stationName: station.name, canSwap, board, refreshState }, now);
  const layout = fitLayout(width, height);
  return renderSchemes(station.url, describeBoard(content, layout), (toolkit) => (
    <BoardLayout toolkit={toolkit} content={content} {...layout} />
  ));
}
