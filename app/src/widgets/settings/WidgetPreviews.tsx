import type { Station } from '@train-times/core/api/stations';
import { widgetBoard } from '@train-times/core/api/widget';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLiveAnswer } from '../../model/use-live-answer';
import { useNow } from '../../model/use-now';
import { Text } from '../../ui/Text';
import { space, useScheme } from '../../ui/theme';
import { usePending } from '../../ui/use-pending';
import { BoardLayout } from '../layout/BoardLayout';
import { CORNER_RADIUS, createToolkit, ROW_COUNTS, type WidgetAction } from '../layout/primitives';
import { getWidgetPath } from '../fetch-widget-board';
import { createBoardContent, type RefreshState } from '../widget-content';
import { getNextStationId, getSelectedStation } from '../widget-stations';
import { ActionHandlerContext, previewPrimitives } from './preview-primitives';

/** The dimensions are those of iOS on a screen 393 points wide. */
const PREVIEWS = [
  { size: 'small', title: 'Small', maxWidth: 158, height: 158 },
  { size: 'medium', title: 'Medium', maxWidth: 338, height: 158 },
  { size: 'large', title: 'Large', maxWidth: 338, height: 354 },
] as const;

/** All three sizes, on live data and with working buttons. `stations` must not be empty. */
export const WidgetPreviews = observer(function WidgetPreviews({ stations }: { stations: Station[] }) {
  const toolkit = createToolkit(previewPrimitives, useScheme());
  const [selectedId, setSelectedId] = useState<string>();
  const station = getSelectedStation(stations, selectedId)!;
  const live = useLiveAnswer(getWidgetPath(station.id), widgetBoard);
  const [isRefreshing, refreshBoard] = usePending(() => live.refresh());

  function getRefreshState(): RefreshState {
    if (isRefreshing) return 'pending';
    if (live.failure) return 'failed';
    return live.answer ? 'idle' : 'pending';
  }

  function handleAction(action: WidgetAction): void {
    if (action === 'swap') setSelectedId(getNextStationId(stations, selectedId));
    else refreshBoard();
  }

  const content = createBoardContent(
    { stationName: station.name, canSwap: stations.length > 1, board: live.answer, refreshState: getRefreshState() },
    useNow(),
  );
  return (
    <ActionHandlerContext value={handleAction}>
      <View style={[styles.list, { backgroundColor: toolkit.palette.well }]}>
        {PREVIEWS.map(({ size, title, maxWidth, height }) => (
          <View key={size} role="group" aria-label={`${title} widget`} style={[styles.preview, { maxWidth }]}>
            <View testID="preview" style={[styles.frame, { height, backgroundColor: toolkit.palette.raised }]}>
              <BoardLayout toolkit={toolkit} content={content} size={size} rowCount={ROW_COUNTS[size]} />
            </View>
            <Text variant="tag" colour="muted" style={styles.caption}>
              {title}
            </Text>
          </View>
        ))}
      </View>
    </ActionHandlerContext>
  );
});

const styles = StyleSheet.create({
  list: { alignItems: 'center', gap: space.l, paddingHorizontal: space.m, paddingVertical: space.xl },
  preview: { width: '100%', gap: 6 },
  frame: { borderRadius: CORNER_RADIUS, overflow: 'hidden' },
  caption: { textAlign: 'center' },
});
