import type { Instant } from '@train-times/core/time/instant';
import type { Element } from '../../feeds/push-port/element.ts';
import type { DailyFile, XmlText } from '../../feeds/push-port/feed.ts';
import { readReference } from '../../feeds/push-port/read-reference.ts';
import { readMadeAt, readSentAt } from '../../feeds/push-port/read-updates.ts';
import { streamXml } from '../../feeds/push-port/xml.ts';
import type { Change } from './draft.ts';
import { eachInSlices } from './pace.ts';
import type { StreamState } from './state.ts';
import type { Period } from './train-index.ts';
import { FROM_TIMETABLE, withoutNewsBefore, withUpdate, type Train } from './train.ts';

/** Few enough that live messages never wait long behind a national file. */
const ITEMS_PER_CHANGE = 250;
const REMEMBERED_FILES = 100;

const ridsDuring = (state: StreamState, period: Period) =>
  new Set(state.trains.findByPeriod(period).map(({ train }) => train.rid));

/** Stores a file's items in batches. `note` sees each one first. */
async function addAll(items: AsyncIterable<Element>, sentAt: Instant, change: Change, note: (item: Element) => void) {
  const batch: Element[] = [];
  const store = () => change((draft) => eachInSlices(batch.splice(0), (item) => draft.addItem(item, sentAt)));
  for await (const item of items) {
    note(item);
    if (batch.push(item) === ITEMS_PER_CHANGE) await store();
  }
  await store();
}

async function loadReference(items: AsyncIterable<Element>, change: Change): Promise<void> {
  const reference = await readReference(items);
  await change((draft) => {
    draft.reference = reference;
    draft.status.hasReference = true;
  });
}

async function loadTimetable(madeAt: Instant, items: AsyncIterable<Element>, state: StreamState, change: Change) {
  const dates = new Set<string | undefined>();
  const unlisted = ridsDuring(state, { from: madeAt, until: Infinity });
  await addAll(items, FROM_TIMETABLE, change, ({ attributes: { ssd, rid = '' } }) => {
    dates.add(ssd);
    unlisted.delete(rid);
  });

  // Yesterday's file reached into today. A train that only it knew of has been taken out of the timetable.
  const isDropped = ({ schedule }: Train) =>
    schedule?.sentAt === FROM_TIMETABLE && schedule.startsAt >= madeAt && dates.has(schedule.startDate);
  await change((draft) => {
    for (const rid of unlisted) {
      draft.editTrain(rid, (train) => (isDropped(train) ? { ...train, schedule: undefined } : train));
    }
    draft.status.timetableMadeAt = Math.max(madeAt, draft.status.timetableMadeAt ?? 0);
    draft.status.wholeAt = Math.max(madeAt, draft.status.wholeAt);
  });
}

/** A file that proves to be cut short throws, and does not count as loaded. */
export async function loadDailyFile(file: DailyFile, state: StreamState, change: Change): Promise<void> {
  await using items = streamXml(file.read());
  const { value: root } = await items.next();
  if (root?.name === 'PportTimetableRef') await loadReference(items, change);
  else if (root?.name === 'PportTimetable') await loadTimetable(readMadeAt(root), items, state, change);
  else throw new Error('It is neither a timetable nor a reference file');

  await change(({ status }) => {
    status.loadedFiles = [...status.loadedFiles, file.name].slice(-REMEMBERED_FILES);
  });
}

export async function loadSnapshot(text: XmlText, state: StreamState, change: Change): Promise<void> {
  await using items = streamXml(text);
  const takenAt = readSentAt((await items.next()).value);
  const names = new Set<string>();
  const known = ridsDuring(state, { from: 0, until: Infinity });
  const unlisted = new Set(known);
  await addAll(items, takenAt, change, ({ name, attributes: { rid = '' } }) => {
    names.add(name);
    unlisted.delete(rid);
  });
  if (!names.has('sR')) throw new Error('The snapshot is empty');

  // A snapshot leaves out the trains that have finished, whose deactivations may be among the messages lost.
  const hasFinished = ({ schedule, running, activity }: Train) =>
    activity?.isActive && schedule && running && Math.max(schedule.endsAt, running.sentAt) < takenAt;
  const deactivated = (train: Train) => withUpdate(train, { type: 'deactivated', rid: train.rid }, takenAt);
  await change((draft) => {
    for (const rid of known.difference(unlisted)) draft.editTrain(rid, (train) => withoutNewsBefore(train, takenAt));
    for (const rid of unlisted.intersection(ridsDuring(state, { from: 0, until: takenAt }))) {
      draft.editTrain(rid, (train) => (hasFinished(train) ? deactivated(train) : train));
    }
    draft.forgetNoticesBefore(takenAt);
    draft.status.wholeAt = Math.max(takenAt, draft.status.wholeAt);
  });
}
