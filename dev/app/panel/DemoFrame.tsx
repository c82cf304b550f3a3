import { Icon } from '@train-times/app/src/ui/Icon';
import { Text } from '@train-times/app/src/ui/Text';
import { space, usePalette } from '@train-times/app/src/ui/theme';
import { Touchable } from '@train-times/app/src/ui/Touchable';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { observer } from 'mobx-react-lite';
import { lazy, Suspense, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import type { PanelProps } from './StoreControls';

const DemoPanel = lazy(() => import('./DemoPanel'));

interface Props extends PanelProps {
  children: ReactNode;
}

/** Labels everything under it as demo data. The label opens the dev panel. */
export const DemoFrame = observer(function DemoFrame({ controls, purchases, children }: Props) {
  const isOpen = controls.panelPage !== null;
  const { place, isOffline } = controls.settings;
  const summary = ['Demo data', place?.name, isOffline && 'offline'].filter(Boolean).join(' · ');
  return (
    <SafeAreaProvider>
      <SafeAreaView role="complementary" edges={['top']} style={{ backgroundColor: usePalette().well }}>
        <Touchable
          label={summary}
          aria-expanded={isOpen}
          onPress={() => controls.showPanelPage(isOpen ? null : 'location')}
          hitSlop={space.s}
          style={styles.strip}
        >
          <Text variant="tag" colour="muted" maxFontSizeMultiplier={1.3} style={styles.summary}>
            {summary}
          </Text>
          <Icon glyph={isOpen ? ChevronUp : ChevronDown} colour="muted" size={14} />
        </Touchable>
        <Suspense>{isOpen && <DemoPanel controls={controls} purchases={purchases} />}</Suspense>
      </SafeAreaView>
      <View style={styles.app}>{children}</View>
    </SafeAreaProvider>
  );
});

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs, minHeight: 28 },
  summary: { flexShrink: 1, textAlign: 'center' },
  app: { flex: 1 },
});
