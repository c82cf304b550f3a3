import type { RichText } from '@train-times/core/api/common';
import { Parser } from 'htmlparser2';

type Block = RichText[number];
type Span = Block['spans'][number];

const HEADING = /^h[1-6]$/;
const BREAKS_LINE = /^(p|div|br|hr|li|ul|ol|tr|table|blockquote|h[1-6])$/;
const CELL = /^t[dh]$/;
const STRONG = /^(strong|b)$/;
const HIDDEN = /^(script|style|title|template|iframe|object)$/;

/** What the enclosing tags make of the text inside them. */
interface Context {
  readonly kind: Block['kind'];
  readonly style: Omit<Span, 'text'>;
  readonly isHidden: boolean;
}

function within(outer: Context, tag: string, href = ''): Context {
  if (HIDDEN.test(tag)) return { ...outer, isHidden: true };
  if (HEADING.test(tag)) return { ...outer, kind: 'heading' };
  if (tag === 'li') return { ...outer, kind: 'bullet' };
  if (STRONG.test(tag)) return { ...outer, style: { ...outer.style, isStrong: true } };
  const url = tag === 'a' ? webUrl(href) : null;
  return url ? { ...outer, style: { ...outer.style, url } } : outer;
}

/** Adds text as a browser would show it: no run of white space, and none to start a line. */
function append(spans: Span[], raw: string, style: Context['style']): void {
  const last = spans.at(-1);
  const spaced = raw.replace(/\s+/g, ' ');
  const text = !last || last.text.endsWith(' ') ? spaced.trimStart() : spaced;
  if (!text) return;
  if (last && last.url === style.url && last.isStrong === style.isStrong) last.text += text;
  else spans.push({ text, ...style });
}

/** The address in full if it is http or https, else null. */
export function webUrl(address: string): string | null {
  const url = URL.parse(address);
  return url && /^https?:$/.test(url.protocol) ? url.href : null;
}

/** One string for each block of `text`. */
export function toPlainLines(text: RichText): string[] {
  return text.map(({ spans }) => spans.map((span) => span.text).join(''));
}

/** Reads a feed's loose HTML. Markup that has no place in `RichText` is dropped, and its words are kept. */
export function toRichText(html: string): RichText {
  const blocks: RichText = [];
  const contexts: Context[] = [{ kind: 'paragraph', style: {}, isHidden: false }];
  const context = () => contexts.at(-1)!;
  let spans: Span[] = [];

  function endLine() {
    const last = spans.at(-1);
    if (!last) return;
    last.text = last.text.trimEnd();
    blocks.push({ kind: context().kind, spans: spans.filter(({ text }) => text) });
    spans = [];
  }

  new Parser({
    onopentag(tag, { href }) {
      if (BREAKS_LINE.test(tag)) endLine();
      if (CELL.test(tag)) append(spans, ' ', context().style);
      contexts.push(within(context(), tag, href));
    },
    ontext(text) {
      if (!context().isHidden) append(spans, text, context().style);
    },
    onclosetag(tag) {
      if (BREAKS_LINE.test(tag)) endLine();
      // A tag that the end of the text cuts off is closed without ever having opened.
      if (contexts.length > 1) contexts.pop();
    },
    onend: endLine,
  }).end(html);
  return blocks;
}
