import { childOf, flag, required, ridOf, type Element } from './element.ts';
import type { Association, TrainUpdate } from './updates.ts';
import { readVisit } from './visit.ts';

const KINDS = new Map<string | undefined, Association['kind']>([
  ['VV', 'divides'],
  ['JJ', 'joins'],
  ['LK', 'links'],
  ['NP', 'forms'],
]);

/** Gives an update for each of the two trains. The second name of each pair is the v6 timetable's. */
export function readAssociation(element: Element): TrainUpdate[] {
  const { category, cat, tiploc = required(element, 'tpl'), isCancelled, isDeleted } = element.attributes;
  const kind = KINDS.get(category ?? cat);
  if (!kind) return [];

  const side = (name: string, olderName: string) => {
    const train = childOf(element, name) ?? childOf(element, olderName);
    if (!train) throw new Error(`<${element.name}> has no <${name}>`);
    return { ...readVisit(tiploc, train), rid: ridOf(train) };
  };
  const association = {
    kind,
    main: side('main', 'ASM'),
    other: side('assoc', 'ASA'),
    isCancelled: flag(isCancelled),
    isDeleted: flag(isDeleted),
  };
  return [association.main, association.other].map(({ rid }) => ({ type: 'association', rid, association }));
}
