import { pinched, UNALIGNED } from '@train-times/core/ar/alignment';
import { reaction } from 'mobx';
import { useEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import * as z from 'zod';
import { useAppModel } from '../model/app-model';
import { StoredValue } from '../model/stored-value';

const LENS = { name: 'lens', version: 1, schema: z.object({ zoom: z.number() }) };

/** The user's corrections. The zoom belongs to their camera and is kept; the turn and height belong to where they stand. */
export function useLineUp() {
  const { services, whereabouts } = useAppModel();
  const [lens] = useState(() => new StoredValue(services.storage, LENS));
  const alignment = useSharedValue(UNALIGNED);

  useEffect(
    () =>
      reaction(
        () => whereabouts.anchor,
        () => alignment.set(pinched(UNALIGNED, lens.read()?.zoom ?? 1)),
        { fireImmediately: true },
      ),
    [alignment, lens, whereabouts],
  );

  return { alignment, keep: () => void lens.write({ zoom: alignment.get().zoom }) };
}

export type LineUp = ReturnType<typeof useLineUp>;
