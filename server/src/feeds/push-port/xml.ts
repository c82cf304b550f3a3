import { SaxesParser } from 'saxes';
import { MAX_DEPTH, WRAPPERS, type Element } from './element.ts';
import type { XmlText } from './feed.ts';

function createParser(found: Element[]) {
  // As a fragment, because a snapshot is many documents end to end.
  const parser = new SaxesParser({ fragment: true, xmlns: false });
  const open: Element[] = [];
  const addText = (text: string) => open.at(-1)?.children.push(text);

  parser.on('opentag', ({ name, attributes }) => {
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
  parser.on('error', (error) => {
    // Each of those documents may have a declaration of its own.
    if (!error.message.includes('XML declaration must be at the start')) throw error;
  });
  return parser;
}

export function parseXml(text: string): Element[] {
  const found: Element[] = [];
  createParser(found).write(text).close();
  return found;
}

/** Throws at the end if the text was cut short. */
export async function* streamXml(text: XmlText): AsyncGenerator<Element, undefined> {
  const found: Element[] = [];
  const parser = createParser(found);
  for await (const piece of text) {
    parser.write(piece);
    yield* found.splice(0);
  }
  parser.close();
}
