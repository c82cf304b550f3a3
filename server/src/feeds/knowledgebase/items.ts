import { setImmediate } from 'node:timers/promises';
import { eachInSlices } from '../../railway/stream/pace.ts';
import { childrenOf, textOf, type Element } from '../push-port/element.ts';
import { streamXml } from '../push-port/xml.ts';

const SLICE_CHARACTERS = 64 * 1024;

async function* inSlices(text: string): AsyncGenerator<string> {
  for (let from = 0; from < text.length; from += SLICE_CHARACTERS) {
    yield text.slice(from, from + SLICE_CHARACTERS);
    await setImmediate();
  }
}

/** The elements at the end of a path of names. */
export function elementsAt(element: Element, ...path: string[]): Element[] {
  return path.reduce((found, name) => found.flatMap((parent) => childrenOf(parent, name)), [element]);
}

export function textAt(element: Element, ...path: string[]): string {
  return textOf(elementsAt(element, ...path)[0]) ?? '';
}

/**
 * Reads a Knowledgebase list a little at a time, so that requests are answered in between. An item that `read` makes
 * nothing of is left out. A list that is cut short, or has no readable item, is refused whole.
 */
export async function readItems<T>(xml: string, listName: string, read: (item: Element) => T | null): Promise<T[]> {
  const [list] = await Array.fromAsync(streamXml(inSlices(xml)));
  if (list?.name !== listName) throw new Error(`There is no <${listName}>`);
  const elements = childrenOf(list);
  const items: T[] = [];
  await eachInSlices(elements, (element) => {
    const item = read(element);
    if (item !== null) items.push(item);
  });
  if (items.length === 0 && elements.length > 0) throw new Error(`Nothing in <${listName}> could be read`);
  return items;
}
