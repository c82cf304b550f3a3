import type { Station } from '../api/stations.ts';

const MOST_RESULTS = 30;
const LONGEST_QUERY = 80;
/** With fewer letters than this, a slip in the start of a name would match a great many, so it must be all of one. */
const FEWEST_LETTERS_FOR_A_START = 5;

const SHORTHAND = new Map([
  ['x', 'cross'],
  ['saint', 'st'],
  ['rd', 'road'],
  ['jn', 'junction'],
  ['jct', 'junction'],
  ['intl', 'international'],
  ['pkwy', 'parkway'],
]);

/** The London termini, the big interchanges and each city's main station: what a part of a name most likely means. */
const PRINCIPAL = new Set(
  `LST PAD WAT VIC LBG EUS STP KGX CHX MYB FST CST BFR SRA CLJ ECR GTW SSD BHM MAN LDS GLC EDB LIV BRI CDF NCL SHF NOT
   RDG BTN CBG OXF YRK SOU LEI COV MKC BTH EXD PLY NRW PBO PRE CRE DBY DON ABD SWA WIM`.split(/\s+/),
);

/** How well a station matches, best first. */
const RANK = { name: 0, code: 1, start: 2, words: 3 };

interface Entry {
  readonly station: Station;
  /** The name in plain words, with a space before each. */
  readonly words: string;
  /** The same without spaces, since people disagree about where they go. */
  readonly letters: string;
}

interface Match {
  readonly station: Station;
  readonly rank: number;
}

/** Lower case, without accents or punctuation. Line breaks stay, so that a whole table can be done in one pass. */
export function plain(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['‘’ʼ`]/g, '')
    .replace(/&/g, ' and ')
    .replace(/[^a-z0-9\n]+/g, ' ');
}

function typedWords(text: string): string[] {
  const words = plain(text).match(/\S+/g) ?? [];
  return words.filter((word, index) => index === 0 || word !== 'station').map((word) => SHORTHAND.get(word) ?? word);
}

/** How much of a name is covered by letters that begin it but for one wrong, extra, missing or swapped; else 0. */
function lengthDespiteSlip(name: string, typed: string): number {
  let at = 0;
  while (at < typed.length && typed[at] === name[at]) at++;
  const rest = typed.slice(at + 1);
  if (name.startsWith(typed.slice(at), at + 1)) return typed.length + 1;
  if (name.startsWith(rest, at + 1)) return typed.length;
  if (name.startsWith(rest.charAt(0) + typed.charAt(at) + rest.slice(1), at)) return typed.length;
  return name.startsWith(rest, at) ? typed.length - 1 : 0;
}

/** Nobody says "London" before "Waterloo". */
const withoutLondon = (letters: string) => (letters.startsWith('london') ? letters.slice('london'.length) : letters);

/** The letters of a name from each of its words on. */
function endings({ words }: Entry): string[] {
  const parts = words.trim().split(' ');
  return parts.map((_, index) => parts.slice(index).join(''));
}

function rankAsTyped(entry: Entry, words: string[], letters: string): number | null {
  const names = [entry.letters, withoutLondon(entry.letters)];
  if (names.includes(letters)) return RANK.name;
  if (entry.station.id.toLowerCase() === letters) return RANK.code;
  if (names.some((name) => name.startsWith(letters))) return RANK.start;
  if (words.every((word) => entry.words.includes(` ${word}`))) return RANK.words;
  return entry.letters.includes(letters) && endings(entry).some((name) => name.startsWith(letters)) ? RANK.words : null;
}

function rankDespiteSlip(entry: Entry, letters: string): number | null {
  const names = [entry.letters, withoutLondon(entry.letters)];
  if (names.some((name) => lengthDespiteSlip(name, letters) >= name.length)) return RANK.name;
  if (names.some((name) => lengthDespiteSlip(name, letters) > 0)) return RANK.start;
  return endings(entry).some((name) => lengthDespiteSlip(name, letters) > 0) ? RANK.words : null;
}

/** Among equal matches: principal stations, then shorter names, then the table's order. */
function best(candidates: Entry[], rankOf: (entry: Entry) => number | null): Station[] {
  const matches: Match[] = [];
  for (const entry of candidates) {
    const rank = rankOf(entry);
    if (rank === null) continue;
    const { station } = entry;
    matches.push({ station, rank: rank + (PRINCIPAL.has(station.id) ? 0 : 0.5) + station.name.length / 1000 });
  }
  return matches
    .sort((a, b) => a.rank - b.rank)
    .slice(0, MOST_RESULTS)
    .map(({ station }) => station);
}

/** Finds stations by name or code, as people really type them. */
export class StationSearch {
  private readonly entries: readonly Entry[];

  constructor(stations: readonly Station[]) {
    const names = plain(stations.map(({ name }) => ` ${name}`).join('\n'));
    const words = names.split('\n');
    const letters = names.replace(/ /g, '').split('\n');
    this.entries = stations.map((station, index) => ({ station, words: words[index]!, letters: letters[index]! }));
  }

  /** Best first. A slip of one letter is considered only when nothing matches as typed. */
  find(text: string): Station[] {
    const words = typedWords(text.slice(0, LONGEST_QUERY));
    if (words.length === 0) return [];
    const found = this.asTyped(words);
    return found.length > 0 ? found : this.despiteSlip(words.join(''));
  }

  private asTyped(words: string[]): Station[] {
    const letters = words.join('');
    const code = letters.toUpperCase();
    const firstWord = words[0]!;
    const initial = ` ${letters.charAt(0)}`;
    const candidates = this.entries.filter(
      (entry) => (entry.letters.includes(firstWord) && entry.words.includes(initial)) || entry.station.id === code,
    );
    return best(candidates, (entry) => rankAsTyped(entry, words, letters));
  }

  private despiteSlip(letters: string): Station[] {
    const longest = letters.length < FEWEST_LETTERS_FOR_A_START ? letters.length + 1 : Infinity;
    // One slip spoils the letters on only one side of the middle one.
    const middle = Math.floor(letters.length / 2);
    const head = letters.slice(0, middle);
    const tail = letters.slice(middle + 1);
    const candidates = this.entries.filter(
      (entry) => entry.letters.length <= longest && (entry.letters.includes(head) || entry.letters.includes(tail)),
    );
    return best(candidates, (entry) => rankDespiteSlip(entry, letters));
  }
}
