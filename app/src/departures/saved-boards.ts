import { departuresAnswer, type DeparturesAnswer } from '@train-times/core/api/departures';
import * as z from 'zod';
import { StoredValue } from '../model/stored-value';
import type { TextStorage } from '../platform/storage/types';

const MOST_BOARDS = 8;
const MOST_ROWS_EACH = 150;
const MOST_ROWS_IN_ALL = 300;

// An answer is checked only when it is wanted, so start-up pays for one board and a bad one costs no other.
const savedBoard = z.object({
  stationId: z.string(),
  toId: z.string().nullable(),
  rowCount: z.number(),
  answer: z.unknown(),
});
type SavedBoard = z.infer<typeof savedBoard>;
type BoardKey = Pick<SavedBoard, 'stationId' | 'toId'>;

const isSame = (a: BoardKey, b: BoardKey) => a.stationId === b.stationId && a.toId === b.toId;

function shortened(answer: DeparturesAnswer): DeparturesAnswer {
  if (answer.departures.length <= MOST_ROWS_EACH) return answer;
  const departures = answer.departures.slice(0, MOST_ROWS_EACH);
  return { ...answer, departures, listedUntil: departures.at(-1)!.scheduledAt };
}

/** The departure boards seen most recently, kept on the device, newest first. */
export class SavedBoards {
  private readonly stored: StoredValue<SavedBoard[]>;
  private readonly validatedAnswers = new WeakMap<SavedBoard, DeparturesAnswer | null>();
  private boards: SavedBoard[];

  constructor(storage: TextStorage) {
    this.stored = new StoredValue(storage, { name: 'boards', version: 1, schema: z.array(savedBoard) });
    this.boards = this.stored.read() ?? [];
  }

  get lastStationId(): string | null {
    return this.boards[0]?.stationId ?? null;
  }

  find(key: BoardKey): DeparturesAnswer | null {
    const board = this.boards.find((other) => isSame(other, key));
    if (!board) return null;
    const answer = this.validatedAnswers.get(board) ?? departuresAnswer.safeParse(board.answer).data ?? null;
    this.validatedAnswers.set(board, answer);
    return answer;
  }

  keep(key: BoardKey, whole: DeparturesAnswer): void {
    const answer = shortened(whole);
    const others = this.boards.filter((other) => !isSame(other, key));
    let rowCount = 0;
    this.boards = [{ ...key, rowCount: answer.departures.length, answer }, ...others]
      .slice(0, MOST_BOARDS)
      .filter((board) => (rowCount += board.rowCount) <= MOST_ROWS_IN_ALL);
    this.stored.write(this.boards);
  }
}
