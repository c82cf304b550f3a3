export interface Word {
  /** In lower case, without apostrophes, and with "&" spelt out. */
  readonly text: string;
  readonly isLowerCase: boolean;
  readonly isCapitalised: boolean;
  /** The spaces and punctuation before it. */
  readonly gap: string;
}

const BEFORE_A_PLACE = /^(between|and|or|to|from|at|via|through|near|towards|into|serve|serving|depart|except|after)$/;
const AFTER_A_PLACE = /^(to|stations?|areas?)$/;
const ENDS_A_NAME = /^(stations?|\w+days?)$/;
const PART_OF_A_DATE =
  /^(\d\d?(st|nd|rd|th)?|20\d\d|january|february|april|may|june|july|august|(septem|octo|novem|decem)ber)$/;
const BEFORE_A_MONTH = /^(in|of|until|during|early|mid|late)$/;

export function wordsOf(line: string): Word[] {
  let end = 0;
  return Array.from(line.matchAll(/\d\d:\d\d|&|[\p{L}\d]+(?:['’]\p{L}+)?/gu), ({ 0: word, index }) => {
    const gap = line.slice(end, index);
    end = index + word.length;
    const text = word === '&' ? 'and' : word.toLowerCase().replace(/['’]/, '');
    return { text, gap, isLowerCase: /^\p{Ll}/u.test(word), isCapitalised: /^\p{Lu}/u.test(word) };
  });
}

/** Some of a line's words, from `first` to `last` inclusive. */
export interface Phrase {
  readonly words: readonly Word[];
  readonly first: number;
  readonly last: number;
}

/** Whether it is all of a proper name, unlike "Reading" in "Reading Festival" or "York" in "New York". */
export function isWholeName({ words, first, last }: Phrase): boolean {
  const before = words[first - 1];
  const after = words[last + 1];
  const continues = before?.isCapitalised && /^[ -]$/.test(words[first]!.gap) && !BEFORE_A_PLACE.test(before.text);
  const goesOn = after?.isCapitalised && after.gap === ' ' && !ENDS_A_NAME.test(after.text);
  return !continues && !goesOn;
}

/** Whether it stands where a place would, unlike "Stone" in "Stone has fallen" or "March" in "1 March to 6 April". */
export function readsAsPlace({ words, first, last }: Phrase): boolean {
  const { text, gap } = words[first]!;
  const before = words[first - 1]?.text ?? '';
  const after = words[last + 1];
  if (text === 'march' && before !== 'at') {
    const around = words.slice(Math.max(first - 2, 0), last + 3);
    const isDated = around.some((word) => !word.isLowerCase && PART_OF_A_DATE.test(word.text));
    if (isDated || BEFORE_A_MONTH.test(before)) return false;
  }
  const isInAList = /[,/:(–-]/.test(gap) || after?.gap === ' / ' || (first === 0 && after?.gap !== ' ');
  const isOneOfAPair = after?.text === 'and' && words[last + 2]?.isCapitalised === true;
  return isInAList || isOneOfAPair || BEFORE_A_PLACE.test(before) || AFTER_A_PLACE.test(after?.text ?? '');
}
