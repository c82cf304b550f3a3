import { richText } from '@train-times/core/api/common';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { toRichText } from './rich-text.ts';

const lines = (html) => toRichText(html).map(({ kind, spans }) => `${kind}: ${spans.map(({ text }) => text).join('')}`);

test('loose HTML becomes blocks of tidy text', () => {
  expect(
    lines('\n<P>Up to&nbsp;30  minutes <p>&nbsp;</p><H2>Buses</H2><ul><li><p>One<li>Two &amp; three</ul>A<br>B'),
  ).toEqual([
    'paragraph: Up to 30 minutes',
    'heading: Buses',
    'bullet: One',
    'bullet: Two & three',
    'paragraph: A',
    'paragraph: B',
  ]);
});

test('the cells of a table stay apart', () => {
  expect(lines('<table><tr><td>09:00</td><td>York</td></tr></table>')).toEqual(['paragraph: 09:00 York']);
});

test('links and emphasis are kept', () => {
  expect(toRichText('See <A href=" https://example.org/a?b=1&amp;c=2">the <b>news</b></A>.')[0].spans).toEqual([
    { text: 'See ' },
    { text: 'the ', url: 'https://example.org/a?b=1&c=2' },
    { text: 'news', url: 'https://example.org/a?b=1&c=2', isStrong: true },
    { text: '.' },
  ]);
});

test.each(['javascript:alert(1)', 'JaVa\nScript:alert(1)', 'data:text/html,x', 'tel:123', '/relative', ''])(
  'a link to %j keeps only its words',
  (href) =>
    expect(toRichText(`<a href="${href}">here</a><script>alert(1)</script>`)[0].spans).toEqual([{ text: 'here' }]),
);

test('any soup of tags gives valid blocks with no empty text', () => {
  const piece = fc.constantFrom(
    '<p>',
    '</p>',
    '<b>',
    '</b>',
    '<li>',
    '<a href="x',
    '">',
    '</a>',
    '<',
    '&nbsp;',
    ' ',
    'word',
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 30 }), (pieces) => {
      for (const { spans } of richText.parse(toRichText(pieces.join('')))) {
        expect(spans.map(({ text }) => text)).not.toContain('');
        expect(spans.map(({ text }) => text).join('')).toMatch(/^\S+( \S+)*$/);
      }
    }),
  );
});
