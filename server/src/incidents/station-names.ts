import type { Station } from '@train-times/core/api/stations';
import { distanceMetres } from '@train-times/core/geometry/place';
import { isWholeName, readsAsPlace, wordsOf, type Word } from './prose.ts';

const LONGEST_NAME_WORDS = 7;
/** A doubtful name is believed only this close to a station that is named for certain. */
const NEARBY_METRES = 80_000;
const WITHIN_A_NAME = /^(\.? \(?|[.-])$/;

/** Names that no rule would find. A city's name stands for its main station. */
const ALSO_KNOWN_AS: Record<string, string[]> = {
  BHM: ['Birmingham'],
  BRI: ['Bristol'],
  DID: ['Didcot'],
  DKG: ['Dorking Main'],
  EDB: ['Edinburgh'],
  EXD: ['Exeter'],
  GTW: ['Gatwick'],
  HXX: ['Heathrow', 'Heathrow Airport'],
  LIV: ['Liverpool'],
  MAN: ['Manchester'],
  PNR: ['Penrith North Lakes'],
  SRA: ['Stratford'],
  STP: ['St Pancras'],
  WRX: ['Wrexham'],
};

interface Meaning {
  readonly stations: Station[];
  /** A shortened name that could be another place altogether, such as "Victoria" or "London Road". */
  readonly isDoubtful: boolean;
}

const keyOf = (name: string) =>
  wordsOf(name)
    .map(({ text }) => text)
    .join(' ');

const withoutSuffix = (name: string) => name.replace(/ (Central|City|International|Spa)$/, '');
const withoutRegion = (name: string) => name.replace(/ \(.*\)$/, '').replace(/^London (?!Bridge|Fields|Road)/, '');

const certainAmong = (meanings: Meaning[]) =>
  [...new Set(meanings)].flatMap(({ stations, isDoubtful }) => (isDoubtful ? [] : stations));

function nearest(candidates: Station[], certain: Station[]): Station | undefined {
  return candidates
    .map((station) => ({ station, metres: Math.min(...certain.map((other) => distanceMetres(station, other))) }))
    .sort((a, b) => a.metres - b.metres)
    .find(({ metres }) => metres <= NEARBY_METRES)?.station;
}

/** Finds stations in prose, which names them as people do and gives no codes. */
export class StationNames {
  private readonly meanings = new Map<string, Meaning>();

  constructor(stations: readonly Station[]) {
    // Where two ways of naming give the same words, the earlier has them.
    this.learn(stations, ({ id, name }) => [name, ...(ALSO_KNOWN_AS[id] ?? [])], false);
    this.learn(stations, ({ name }) => [withoutRegion(name)], true);
    this.learn(stations, ({ name }) => [withoutSuffix(name)], false);
  }

  /** A doubtful name is settled by the others on its line, else by those on any line and those already `known`. */
  namedIn(lines: readonly string[], known: readonly Station[] = []): Station[] {
    const found = lines.map((line) => this.meaningsIn(wordsOf(line)));
    const certain = certainAmong(found.flat());
    const likely = found.flatMap((meanings) =>
      [...new Set(meanings)]
        .filter(({ isDoubtful }) => isDoubtful)
        .flatMap(({ stations }) => {
          if (stations.length === 1 && certain.length + known.length === 0) return stations;
          return nearest(stations, certainAmong(meanings)) ?? nearest(stations, [...certain, ...known]) ?? [];
        }),
    );
    return [...new Set([...certain, ...likely])];
  }

  private learn(all: readonly Station[], namesOf: (station: Station) => string[], isDoubtful: boolean): void {
    const names = all.flatMap((station) => namesOf(station).map((name) => ({ station, key: keyOf(name) })));
    for (const [key, sharers] of Map.groupBy(names, (name) => name.key)) {
      const stations = sharers.map(({ station }) => station);
      const known = this.meanings.get(key);
      if (!known) this.meanings.set(key, { stations, isDoubtful: isDoubtful || stations.length > 1 });
      else if (known.isDoubtful) known.stations.push(...stations);
    }
  }

  private meaningsIn(words: Word[]): Meaning[] {
    const found: Meaning[] = [];
    for (let first = 0; first < words.length; first++) {
      const name = words[first]!.isCapitalised && this.longestNameAt(words, first);
      if (!name) continue;
      const phrase = { words, first, last: name.last };
      const isDistinctive = name.last > first && !name.meaning.isDoubtful;
      if (isDistinctive || (isWholeName(phrase) && readsAsPlace(phrase))) found.push(name.meaning);
      first = name.last;
    }
    return found;
  }

  private longestNameAt(words: Word[], first: number): { meaning: Meaning; last: number } | null {
    let longest = null;
    let key = '';
    for (const [count, word] of words.slice(first, first + LONGEST_NAME_WORDS).entries()) {
      if (count > 0 && !WITHIN_A_NAME.test(word.gap)) break;
      key += count > 0 ? ` ${word.text}` : word.text;
      const meaning = this.meanings.get(key);
      if (meaning && !word.isLowerCase) longest = { meaning, last: first + count };
    }
    return longest;
  }
}
