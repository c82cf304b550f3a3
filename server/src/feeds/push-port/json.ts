import { MAX_DEPTH, WRAPPERS, type Element } from './element.ts';
import { inRouteOrder } from './route-order.ts';

/** The JSON form writes these as bare strings when they have no attributes, just as it writes an attribute. */
const TEXT_ELEMENTS: ReadonlySet<string> = new Set([
  ...['plat', 'suppr', 'length', 'detachFront', 'LateReason', 'cancelReason'],
  ...['toilet', 'loading', 'Msg', 'p', 'a'],
]);

/** Text and the elements within it arrive as separate lists. They alternated, so they are dealt out in turn. */
function interleave(texts: string[], elements: Element[]): (Element | string)[] {
  return [...texts.flatMap((text, i) => [text, ...elements.slice(i, i + 1)]), ...elements.slice(texts.length)];
}

function toElement(name: string, value: unknown, depth: number): Element {
  if (depth > MAX_DEPTH) throw new Error('The JSON is nested too deeply');
  if (typeof value === 'string') return { name, attributes: {}, children: [value] };

  const attributes: Record<string, string> = {};
  const elements: Element[] = [];
  let texts: string[] = [];
  for (const [key, member] of Object.entries((value ?? {}) as Record<string, unknown>)) {
    if (key === '') texts = [member].flat().filter((text) => typeof text === 'string');
    else if (typeof member === 'string' && !TEXT_ELEMENTS.has(key)) attributes[key] = member;
    else for (const one of Array.isArray(member) ? member : [member]) elements.push(toElement(key, one, depth + 1));
  }
  if (name === 'schedule') return { name, attributes, children: inRouteOrder(elements) };
  return { name, attributes, children: texts.length > 0 ? interleave(texts, elements) : elements };
}

function flatten(node: Element | string): Element[] {
  if (typeof node === 'string') return [];
  return WRAPPERS.has(node.name) ? [{ ...node, children: [] }, ...node.children.flatMap(flatten)] : [node];
}

/** Reads a message of the JSON topic as the elements that its XML would have had. */
export function parseJson(text: string): Element[] {
  return flatten(toElement('Pport', JSON.parse(text), 0));
}
