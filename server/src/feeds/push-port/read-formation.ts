import { coachFittings } from '../darwin-formation.ts';
import { childOf, childrenOf, required, textOf, type Element } from './element.ts';
import type { CoachList, Loading } from './updates.ts';
import { readVisit } from './visit.ts';

function readCoach(coach: Element): CoachList['coaches'][number] {
  const toilet = childOf(coach, 'toilet');
  return {
    label: required(coach, 'coachNumber'),
    ...coachFittings(coach.attributes.coachClass, textOf(toilet), toilet?.attributes.status),
  };
}

/** Reads a `scheduleFormations`. */
export function readCoachLists(element: Element): CoachList[] {
  return childrenOf(element, 'formation').map((formation) => ({
    formationId: required(formation, 'fid'),
    coaches: childrenOf(childOf(formation, 'coaches'), 'coach').map(readCoach),
  }));
}

/** Reads a `formationLoading`. */
export function readLoading(element: Element): Loading {
  return {
    ...readVisit(required(element, 'tpl'), element),
    formationId: required(element, 'fid'),
    coaches: childrenOf(element, 'loading')
      .map((coach) => ({ label: required(coach, 'coachNumber'), percent: Number(textOf(coach)) }))
      .filter(({ percent }) => percent >= 0 && percent <= 100),
  };
}
