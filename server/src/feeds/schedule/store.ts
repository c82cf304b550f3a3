import type { Instant } from '@train-times/core/time/instant';
import { sql, type Kysely } from 'kysely';
import type { Database } from '../../database/connect.ts';
import type { ExtractHeader, PlanningCodes, ScheduleChange } from './records.ts';

const IMPORT_LOCK = 4_774_002;

type Tables = {
  planned_schedules: {
    uid: string;
    starts_on: string;
    precedence: string;
    ends_on: string;
    weekdays: string;
    codes: PlanningCodes;
  };
  schedule_imports: { sequence: number; made_at: Date };
};

export interface Imported {
  readonly sequence: number;
  readonly createdAt: Instant;
}

/** A full extract needs a higher sequence number than `lastImport`; an update needs exactly the next one. */
export function canImport(header: ExtractHeader, lastImport: Imported | null): boolean {
  if (!lastImport) return header.type === 'full';
  return header.type === 'full' ? header.sequence > lastImport.sequence : header.sequence === lastImport.sequence + 1;
}

async function applyBatch(db: Kysely<Tables>, batch: ScheduleChange[]): Promise<void> {
  // An update revises a schedule by deleting it and creating it again, so only the last change per key is applied.
  const latest = new Map(batch.map((change) => [change.uid + change.startsOn + change.precedence, change]));
  const changes = [...latest.values()];
  await sql`
    delete from planned_schedules where (uid, starts_on, precedence) in (select * from unnest(
      ${changes.map(({ uid }) => uid)}::text[],
      ${changes.map(({ startsOn }) => startsOn)}::date[],
      ${changes.map(({ precedence }) => precedence)}::text[]
    ))`.execute(db);
  const rows = changes.flatMap(({ uid, startsOn, precedence, plan }) =>
    plan
      ? { uid, starts_on: startsOn, precedence, ends_on: plan.endsOn, weekdays: plan.weekdays, codes: plan.codes }
      : [],
  );
  if (rows.length > 0) await db.insertInto('planned_schedules').values(rows).execute();
}

/** The schedules in PostgreSQL, which every server shares. */
export class ScheduleStore {
  private readonly db: Kysely<Tables>;

  constructor(db: Database) {
    this.db = db.$extendTables<Tables>();
  }

  async getLastImport(db = this.db): Promise<Imported | null> {
    const row = await db
      .selectFrom('schedule_imports')
      .selectAll()
      .orderBy('sequence', 'desc')
      .limit(1)
      .executeTakeFirst();
    return row ? { sequence: row.sequence, createdAt: row.made_at.getTime() } : null;
  }

  /** Applies all of a file or none. False if another server is importing, or has got there first. */
  import(header: ExtractHeader, batches: AsyncIterable<ScheduleChange[]>, afterBatch: () => void): Promise<boolean> {
    return this.db.transaction().execute(async (db) => {
      const lock = await sql<{
        acquired: boolean;
      }>`select pg_try_advisory_xact_lock(${IMPORT_LOCK}) as acquired`.execute(db);
      if (!lock.rows[0]?.acquired || !canImport(header, await this.getLastImport(db))) return false;
      if (header.type === 'full') await db.deleteFrom('planned_schedules').execute();
      for await (const batch of batches) {
        await applyBatch(db, batch);
        afterBatch();
      }
      await db
        .insertInto('schedule_imports')
        .values({ sequence: header.sequence, made_at: new Date(header.createdAt) })
        .execute();
      return true;
    });
  }

  /** The codes of the schedule that holds for a train on the date when it starts. */
  async findCodes(uid: string, date: string): Promise<PlanningCodes | null> {
    const effective = await this.db
      .selectFrom('planned_schedules')
      .select(['precedence', 'codes'])
      .where('uid', '=', uid)
      .where('starts_on', '<=', date)
      .where('ends_on', '>=', date)
      .where(sql`substr(weekdays, extract(isodow from ${date}::date)::int, 1)`, '=', '1')
      .orderBy('precedence')
      .orderBy('starts_on', 'desc')
      .executeTakeFirst();
    return effective && effective.precedence !== 'C' ? effective.codes : null;
  }
}
