/** Where a source's name is not the one on the signs. */
const STATION_NAMES: Readonly<Record<string, string>> = {
  AFS: 'Ashford (Surrey)',
  AHS: 'Ashurst (Kent)',
  BHC: 'Balloch',
  BWS: 'Barrow-upon-Soar',
  COE: 'Coombe Junction Halt',
  CSD: "Cobham & Stoke d'Abernon",
  HAF: 'Heathrow Terminal 4',
  HWV: 'Heathrow Terminal 5',
  HXX: 'Heathrow Terminals 2 & 3',
  NFL: 'Northfleet',
  SAC: 'St Albans City',
  SWM: 'Swanscombe',
  '940GZZLUERC': 'Edgware Road (Circle)',
  '940GZZLUHSC': 'Hammersmith (H&C)',
  '940GZZLUHSD': 'Hammersmith (District & Piccadilly)',
  '940GZZLUPAH': 'Paddington (H&C)',
  '940GZZLUSBC': "Shepherd's Bush",
};

const LINKING_WORD = /(?<=-)(At|By|En|In|Le|On|Over|Super|The|Under|Upon|Y)(?=-)/g;
const SHORT_FOR_JUNCTION = /\b(Jn|Jcn|Jct|Jnc|Junc|Juncton)\b\.?/gi;

export function stationName(id: string, sourceName: string): string {
  return STATION_NAMES[id] ?? sourceName.replace(LINKING_WORD, (word) => word.toLowerCase());
}

export function pointName(sourceName: string): string {
  return sourceName.replace(SHORT_FOR_JUNCTION, 'Junction ').replace(/ +(?=[ )]|$)/g, '');
}
