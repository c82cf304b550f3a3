import { toRichText } from '../rich-text.ts';
import { childOf, childrenOf, flag, required, type Element } from './element.ts';
import type { Notice } from './updates.ts';

const escape = (text: string) => text.replace(/[&<"]/g, (mark) => `&#${mark.charCodeAt(0)};`);

function toHtml(node: Element | string): string {
  if (typeof node === 'string') return escape(node);
  const inner = node.children.map(toHtml).join('');
  if (node.name === 'a') return `<a href="${escape(node.attributes.href ?? '')}">${inner}</a>`;
  return node.name === 'p' ? `<p>${inner}</p>` : inner;
}

/** Reads a station message, `OW`. */
export function readNotice(element: Element): Notice {
  return {
    id: required(element, 'id'),
    stations: childrenOf(element, 'Station').map((station) => required(station, 'crs')),
    text: toRichText(toHtml(childOf(element, 'Msg') ?? '')),
    hidesTrains: flag(element.attributes.suppress),
  };
}
