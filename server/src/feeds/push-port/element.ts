import { parseTimeOfDay, type TimeOfDay } from '@train-times/core/time/rail-time';

/** What both the XML and the JSON form are read into. Names are local: prefixes and namespaces vary by version. */
export interface Element {
  readonly name: string;
  readonly attributes: Readonly<Record<string, string | undefined>>;
  readonly children: (Element | string)[];
}

/**
 * Elements that only wrap others. A document is read as a flat list, in which each wrapper (without children) comes
 * before the items in it, so that one reader serves a single message and a national file alike.
 */
export const WRAPPERS: ReadonlySet<string> = new Set(['Pport', 'uR', 'sR', 'PportTimetable', 'PportTimetableRef']);

/** Darwin's deepest item, a formation, has five levels. */
export const MAX_DEPTH = 16;

export function childrenOf(element: Element | undefined, name?: string): Element[] {
  return (element?.children ?? []).filter(
    (child): child is Element => typeof child !== 'string' && (name === undefined || child.name === name),
  );
}

export function childOf(element: Element, name: string): Element | undefined {
  return element.children.find((child): child is Element => typeof child !== 'string' && child.name === name);
}

export function textOf(element: Element | undefined): string | undefined {
  const text = element?.children.filter((child) => typeof child === 'string').join('');
  return text?.trim() || undefined;
}

export function required(element: Element, attribute: string, form = /\S/): string {
  const value = element.attributes[attribute];
  if (value === undefined || !form.test(value)) throw new Error(`<${element.name}> has no usable "${attribute}"`);
  return value;
}

export const ridOf = (element: Element) => required(element, 'rid', /^[\w-]{1,32}$/);

/** False is left out, as it is in the feed, which keeps what is stored small. */
export const flag = (text: string | undefined) => text === 'true' || text === '1' || undefined;

export function timeOf(text: string | undefined): TimeOfDay | undefined {
  if (!text) return undefined;
  const time = parseTimeOfDay(text);
  if (time === null) throw new Error(`${JSON.stringify(text.slice(0, 20))} is not a time`);
  return time;
}
