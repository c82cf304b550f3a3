import { describeError } from '../describe-error.ts';

/** A check of one configured input. `run` resolves to a summary of what it read, and rejects with what is wrong. */
export interface Check {
  /** The setting, or the prefix of the settings, that configures the input. */
  readonly name: string;
  /** Null when the input is not configured. */
  readonly run: (() => Promise<string>) | null;
}

export interface CheckResult {
  readonly name: string;
  readonly state: 'ok' | 'off' | 'FAILED';
  readonly detail: string;
}

export async function runCheck({ name, run }: Check): Promise<CheckResult> {
  if (!run) return { name, state: 'off', detail: 'not configured' };
  try {
    return { name, state: 'ok', detail: await run() };
  } catch (error) {
    return { name, state: 'FAILED', detail: describeError(error) };
  }
}
