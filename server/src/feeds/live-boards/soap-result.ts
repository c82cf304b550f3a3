import { SaxesParser } from 'saxes';

const MAX_DEPTH = 32;
/** In the JSON form, the element that wraps these is itself the array. */
const LIST_ITEMS = new Set(['service', 'location', 'callingPointList', 'coach', 'message']);

interface Element {
  /** Attributes and child elements alike. */
  readonly fields: Map<string, unknown>;
  readonly items: unknown[];
  text: string;
}

const localName = (name: string) => name.slice(name.indexOf(':') + 1);

function valueOf({ fields, items, text }: Element): unknown {
  if (items.length > 0) return items;
  const Value = text.trim() || null;
  return fields.size === 0 ? Value : { ...Object.fromEntries(fields), Value };
}

function adopt({ fields, items }: Element, name: string, value: unknown): void {
  if (LIST_ITEMS.has(name)) items.push(value);
  else if (name !== 'callingPoint') fields.set(name, value);
  else if (fields.has(name)) (fields.get(name) as unknown[]).push(value);
  else fields.set(name, [value]);
}

/**
 * A SOAP answer's result in the JSON form: null if it is nil. Throws on a fault, and on XML that is not well formed, so
 * that a download cut short cannot pass for a short board.
 */
export function readSoapResult(xml: string): unknown {
  const open: Element[] = [];
  let result: unknown;
  const parser = new SaxesParser();

  parser.on('opentag', ({ attributes }) => {
    const own = Object.entries(attributes).filter(([name]) => name !== 'xmlns' && !name.includes(':'));
    if (open.push({ fields: new Map(own), items: [], text: '' }) > MAX_DEPTH) throw new Error('Nested too deeply');
  });
  const addText = (text: string) => {
    const element = open.at(-1);
    if (element) element.text += text;
  };
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('closetag', (tag) => {
    const [element, parent, name] = [open.pop()!, open.at(-1), localName(tag.name)];
    if (name.endsWith('Response')) [result = null] = element.fields.values();
    else if (parent) adopt(parent, name, valueOf(element));
  });

  parser.write(xml.trimStart()).close();
  if (result === undefined) throw new Error('Not a SOAP response');
  return result;
}
