import { toast } from '../platform/toast/toast';
import type { BoardStore } from './board-store';

/** Turns nearest mode on, or says why it cannot be. */
export async function followNearest(board: BoardStore): Promise<void> {
  if (await board.followNearest()) return;
  toast('Location is off', { description: 'Allow it in your settings to see the nearest station.' });
}
