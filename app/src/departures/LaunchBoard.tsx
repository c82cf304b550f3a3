import { getLinkingURL } from 'expo-linking';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useAppModel, type AppModel } from '../model/app-model';
import { useTypeface } from '../ui/typeface';
import { Departures } from './Departures';

const WEB_ROOT_URL = /^https?:\/\/[^/]+\/$/;
const ZERO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Whether this launch opens Departures, and its board is saved. */
function opensOnSavedBoard({ preferences, board }: AppModel): boolean {
  const launchUrl = getLinkingURL();
  if (launchUrl && !WEB_ROOT_URL.test(launchUrl)) return false;
  return preferences.current.safetyAcceptedAt !== null && board.answer !== null;
}

/** Paints the saved board, and starts its request, before mounting `children`: the router takes much of start-up. */
export function LaunchBoard({ children }: { children: ReactNode }) {
  const model = useAppModel();
  const { board } = model;
  const [isVisible, setIsVisible] = useState(() => opensOnSavedBoard(model));
  const isFontReady = useTypeface();

  useEffect(() => (isVisible ? board.watch() : undefined), [board, isVisible]);
  useLayoutEffect(() => {
    if (!isVisible || !isFontReady) return;
    // React renders this update in a later task, so the frame that holds the board is painted first.
    const frameId = requestAnimationFrame(() => setIsVisible(false));
    return () => cancelAnimationFrame(frameId);
  }, [isVisible, isFontReady]);

  if (!isVisible) return children;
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
