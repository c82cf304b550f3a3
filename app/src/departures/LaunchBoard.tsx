import { getLinkingURL } from 'expo-linking';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useAppModel, type AppModel } from '../model/app-model';
import { useTypeface } from '../ui/typeface';
import { BoardStore } from './board-store';
import { Departures } from './Departures';

const WEB_ROOT_URL = /^https?:\/\/[^/]+\/$/;
const ZERO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Returns null unless this launch opens Departures, and its board is saved. */
function loadLaunchBoard(model: AppModel): BoardStore | null {
  const launchUrl = getLinkingURL();
  if (launchUrl && !WEB_ROOT_URL.test(launchUrl)) return null;
  if (model.preferences.current.safetyAcceptedAt === null) return null;
  const board = new BoardStore(model);
  return board.answer && board;
}

/** Paints the saved board, and starts its request, before mounting `children`: the router takes much of start-up. */
export function LaunchBoard({ children }: { children: ReactNode }) {
  const model = useAppModel();
  const [board, setBoard] = useState(() => loadLaunchBoard(model));
  const isFontReady = useTypeface();

  useEffect(() => board?.watch(), [board]);
  useEffect(() => {
    if (!board || !isFontReady) return;
    // A timeout that is set in an animation frame runs after that frame has been painted.
    const frameId = requestAnimationFrame(() => setTimeout(() => setBoard(null)));
    return () => cancelAnimationFrame(frameId);
  }, [board, isFontReady]);

  if (!board) return children;
  if (!isFontReady) return null;
  return (
    <SafeAreaInsetsContext value={initialWindowMetrics?.insets ?? ZERO_INSETS}>
      <View aria-hidden style={styles.inert}>
        <Departures board={board} />
      </View>
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({ inert: { flex: 1, pointerEvents: 'none' } });
