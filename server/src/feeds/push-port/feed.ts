/** XML in pieces of any size, so that a national file is never in memory whole. */
export type XmlText = AsyncIterable<string> | Iterable<string>;

export interface MessageBatch {
  /** Kafka record values: JSON envelopes, each around one message. A bare XML message has no sequence number. */
  readonly values: readonly string[];
  /** Called once the batch is stored. */
  commit(): Promise<void>;
}

export interface DailyFile {
  /** A file is loaded once under each name. */
  readonly name: string;
  read(): XmlText;
}

/** Darwin's three products, in their wire formats. Only the server that is ingesting calls these. */
export interface PushPortFeed {
  /** Everything since the last commit, then messages as they come. It is called again if it ends or throws. */
  messages(signal: AbortSignal): AsyncIterable<MessageBatch>;
  /** The newest reference file and the newest timetable. Asked for every second. */
  dailyFiles(): Promise<readonly DailyFile[]>;
  /** Darwin's whole state, in `sR` messages. Asked for every second after a loss; null while there is none to have. */
  snapshot(signal: AbortSignal): Promise<XmlText | null>;
}
