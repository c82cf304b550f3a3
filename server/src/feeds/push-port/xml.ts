import { SaxesParser } from 'saxes';
import { MAX_DEPTH, WRAPPERS, type Element } from './element.ts';
import type { XmlText } from './feed.ts';

/** A snapshot is many documents end to end. Without their declarations, they make one well-formed fragment. */
const DECLARATIONS = /<\?xml\s[^<>]*>/g;

/** Bounds the memory of one top-level item. The largest real one is the whole incident list. */
const MAX_ELEMENTS_PER_ITEM = 250_000;

function createParser(found: Element[]) {
  const parser = new SaxesParser({ fragment: true, xmlns: false });
  const open: Element[] = [];
  let elementCount = 0;
  const addText = (text: string) => open.at(-1)?.children.push(text);

  parser.on('opentag', ({ name, attributes }) => {
    elementCount = open.length === 0 ? 1 : elementCount + 1;
    if (elementCount > MAX_ELEMENTS_PER_ITEM) throw new Error(`An XML item has over ${MAX_ELEMENTS_PER_ITEM} elements`);
    const element: Element = { name: name.slice(name.indexOf(':') + 1), attributes, children: [] };
    open.at(-1)?.children.push(element);
    if (open.length === 0 && WRAPPERS.has(element.name)) found.push(element);
    else if (open.push(element) > MAX_DEPTH) throw new Error('The XML is nested too deeply');
  });
  parser.on('closetag', () => {
    const element = open.pop();
    if (element && open.length === 0) found.push(element);
  });
  parser.on('text', addText);
  parser.on('cdata', addText);
  return parser;
}

export function parseXml(text: string): Element[] {
  const found: Element[] = [];
  createParser(found).write(text.replace(DECLARATIONS, '')).close();
  return found;
}

/** Throws at the end if the text was cut short. */
export async function* streamXml(text: XmlText): AsyncGenerator<Element, undefined> {
  const found: Element[] = [];
  const parser = createParser(found);
  let unfinished = '';
  for await (const piece of text) {
    const soFar = unfinished + piece;
    const end = soFar.lastIndexOf('>') + 1;
    parser.write(soFar.slice(0, end).replace(DECLARATIONS, ''));
    unfinished = soFar.slice(end);
    yield* found.splice(0);
  }
  parser.write(unfinished).close();
}
