import { childOf, childrenOf, flag, required, ridOf, textOf, timeOf, type Element } from './element.ts';
import type { Forecast, Report, TrainUpdate } from './updates.ts';
import { readVisit } from './visit.ts';

/** The working estimate, `wet`, is not for the public and is never read. */
function readForecast(element: Element | undefined): Forecast | undefined {
  if (!element) return undefined;
  const { et, at, delayed } = element.attributes;
  return { expected: timeOf(et), actual: timeOf(at), isDelayUnknown: flag(delayed) };
}

function readReport(location: Element): Report {
  const text = (name: string) => textOf(childOf(location, name));
  const platform = childOf(location, 'plat');
  const isSuppressed = flag(text('suppr'));
  return Object.assign(readVisit(required(location, 'tpl'), location), {
    arrival: readForecast(childOf(location, 'arr')),
    departure: readForecast(childOf(location, 'dep') ?? childOf(location, 'pass')),
    platform: textOf(platform),
    isPlatformSuppressed: flag(platform?.attributes.platsup) ?? flag(platform?.attributes.cisPlatsup) ?? isSuppressed,
    isSuppressed,
    carriages: Number.parseInt(text('length') ?? '') || undefined,
    detachesFromFront: flag(text('detachFront')),
    delayCode: text('LateReason'),
  });
}

/** Reads a `TS`. */
export function readReports(element: Element): TrainUpdate {
  return {
    type: 'reports',
    rid: ridOf(element),
    running: {
      delayCode: textOf(childOf(element, 'LateReason')),
      isReversed: flag(element.attributes.isReverseFormation),
    },
    reports: childrenOf(element, 'Location').map(readReport),
  };
}
