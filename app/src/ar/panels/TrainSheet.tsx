import { router } from 'expo-router';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { CallingPoints } from '../../service/CallingPoints';
import { RunningSummary } from '../../service/RunningSummary';
import { servicePath } from '../../service/service-path';
import { useService } from '../../service/use-service';
import { Button } from '../../ui/Button';
import { LoadingRows } from '../../ui/LoadingRows';
import { Notice } from '../../ui/Notice';
import { space } from '../../ui/theme';
import type { TrainWords } from '../train-words';
import { Sheet } from './Sheet';

/** A tapped train's last report and calling points. */
export const TrainSheet = observer(function TrainSheet({ train, onClose }: { train: TrainWords; onClose: () => void }) {
  const { answer: service, failure } = useService(train.serviceId);
  return (
    <Sheet title={`${train.time} to ${train.destination}`} onClose={onClose}>
      <View style={styles.inset}>
        {(failure || service?.stale) && (
          <Notice glyph={WifiOff} title="Calling points are not updating" detail="Trying again." />
        )}
        {service && <RunningSummary service={service} />}
      </View>
      {service ? <CallingPoints service={service} /> : !failure && <LoadingRows label="Loading calling points" />}
      <View style={styles.inset}>
        <Button label="Service details" isQuiet onPress={() => router.push(servicePath(train.serviceId))} />
      </View>
    </Sheet>
  );
});

const styles = StyleSheet.create({ inset: { gap: space.s, paddingHorizontal: space.l, paddingBottom: space.m } });
