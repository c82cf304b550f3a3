import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import { useAppModel } from '../model/app-model';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { chooseBoard } from './choose-board';

/** `/station/ECR`, or `/station/ECR?to=VIC`: chooses that board, and gives way to Departures. */
export const StationLink = observer(function StationLink() {
  const { stations, preferences } = useAppModel();
  const { id, to } = useLocalSearchParams();
  const stationId = stations.directory.find(String(id))?.id;
  const toId = stations.directory.find(String(to))?.id;
  useFocusEffect(
    useCallback(() => {
      if (stationId === undefined) return;
      chooseBoard(preferences, stationId, toId);
      router.dismissTo('/');
    }, [preferences, stationId, toId]),
  );
  return stationId === undefined && <NotFoundScreen />;
});
