/**
 * `refuse` responds 503. `hang` accepts the push and never responds, as when a response is lost. `drop` neither accepts
 * it nor responds, as when the connection has failed; that connection never recovers.
 */
export type PushFault = 'refuse' | 'hang' | 'drop';

/** The largest payload that either service accepts. */
export const MAX_PAYLOAD_BYTES = 4096;

export interface ReceivedPush {
  readonly token: string;
  readonly headers: Readonly<Record<string, unknown>>;
  readonly payload: unknown;
}

/** What a stand-in push service has accepted, and how it treats the next push. */
export class PushInbox {
  readonly pushes: ReceivedPush[] = [];
  readonly deadTokens = new Set<string>();
  fault: PushFault | null = null;
}

export interface PushStandIn {
  readonly inbox: PushInbox;
  /** The server settings that point at the stand-in. */
  readonly env: Readonly<Record<string, string>>;
  close(): Promise<void>;
}
