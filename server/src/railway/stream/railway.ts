import { boardKind, type BoardKind } from '@train-times/core/api/departures';
import type { Call } from '@train-times/core/railway/run';
import { serviceRefOf, type ServiceRef } from '@train-times/core/railway/service-id';
import { isReported } from '@train-times/core/railway/timings';
import { FeedUnavailable, nullIfUnavailable } from '../../feeds/feed-unavailable.ts';
import type { RailSource, ServiceCall, Sourced, StationCalls } from '../source.ts';
import type { StreamSource } from './source.ts';

/** Answers from the stream while it is complete, else from the live boards, else from what the stream last knew. */
export class Railway implements RailSource {
  private readonly liveBoards: RailSource;
  private readonly stream: StreamSource | null;

  constructor(liveBoards: RailSource, stream: StreamSource | null) {
    this.liveBoards = liveBoards;
    this.stream = stream;
  }

  hasWholeRailway(): boolean {
    return this.stream?.isComplete() ?? false;
  }

  /** Changes whenever news may have changed a station's boards. Null while that cannot be told. */
  revisionAt(crs: string): number | null {
    return this.stream?.isComplete() ? this.stream.revisionAt(crs) : null;
  }

  async board(crs: string, kind: BoardKind): Promise<Sourced<StationCalls & { readonly boards: BoardKind[] }>> {
    const { value, ...age } = await (kind === 'departures'
      ? this.departures(crs)
      : this.requireStream().board(crs, kind));
    return { ...age, value: { ...value, boards: this.hasWholeRailway() ? boardKind.options : ['departures'] } };
  }

  departures(crs: string): Promise<Sourced<StationCalls>> {
    return this.ask((source) => source.departures(crs));
  }

  trainsAround(crs: string): Promise<Sourced<readonly Call[]>> {
    return this.ask((source) => source.trainsAround(crs));
  }

  async service(ref: ServiceRef): Promise<Sourced<ServiceCall> | null> {
    const found = await this.ask((source) => source.service(ref));
    if (found || !this.stream?.isUsable() || this.stream.isComplete()) return found;
    const lastKnown = await this.stream.service(ref);
    return lastKnown && ((await this.findFurtherOn(lastKnown.value, ref)) ?? lastKnown);
  }

  async runningTrains(): Promise<Sourced<readonly Call[]> | null> {
    return this.stream?.isComplete() ? this.stream.runningTrains() : null;
  }

  trainsWithHeadcode(headcode: string): Promise<Sourced<readonly Call[]>> {
    return this.requireStream().trainsWithHeadcode(headcode);
  }

  private async ask<Answer>(question: (source: RailSource) => Promise<Answer>): Promise<Answer> {
    if (this.stream?.isComplete()) return question(this.stream);
    try {
      return await question(this.liveBoards);
    } catch (error) {
      if (error instanceof FeedUnavailable && this.stream?.isUsable()) return question(this.stream);
      throw error;
    }
  }

  /** The live boards forget a train once it has left a station, but the stream knew where it was to call later. */
  private async findFurtherOn({ run, index, serviceId }: Call, ref: ServiceRef): Promise<Sourced<ServiceCall> | null> {
    const laterIndex = run.points.findLastIndex((point) => point.departure?.booked && !point.isCancelled);
    const laterRef = laterIndex > index && !isReported(run.points.at(-1)!) && serviceRefOf(run, laterIndex);
    const later = laterRef && (await this.liveBoards.service(laterRef).catch(nullIfUnavailable));
    if (!later) return null;
    const boardIndex = later.value.run.points.findIndex(
      ({ crs, departure }) => crs === ref.crs && departure?.booked === ref.bookedAt,
    );
    return boardIndex < 0 ? null : { ...later, value: { ...later.value, serviceId, index: boardIndex } };
  }

  private requireStream(): StreamSource {
    if (!this.stream?.isUsable()) throw new FeedUnavailable('this needs the Push Port, which is not being received');
    return this.stream;
  }
}
