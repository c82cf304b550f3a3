import { useFontScale } from './font-scale';

/** For a child of a wrapping row: it takes the room that is left, or a line of its own if its text needs more. */
export function useRoomForText(narrowestPoints: number) {
  return { flexGrow: 1, flexShrink: 1, flexBasis: narrowestPoints * useFontScale() };
}
