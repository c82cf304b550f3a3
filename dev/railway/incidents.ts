import type { OperatorCode } from './fleet.ts';

/** An invented incident. Its dates count from the clock, so that the demo always has the same things wrong. */
export interface DemoIncident {
  readonly title: string;
  /** HTML, a paragraph each. */
  readonly paragraphs: readonly string[];
  readonly routes?: readonly string[];
  readonly operators: readonly OperatorCode[];
  /** Planned work has days, where 0 is today. Anything else began some hours ago. */
  readonly when: { readonly days: readonly [first: number, last: number] } | { readonly hoursAgo: number };
  readonly links: readonly ('page' | 'map')[];
  readonly isCleared?: true;
}

export const INCIDENTS: readonly DemoIncident[] = [
  {
    title: 'Major disruption between Lewes and Eastbourne',
    paragraphs: [
      'A fault with the signalling system near Polegate means that fewer trains can run.',
      '<strong>What this means for you:</strong>',
      '<ul><li>One train an hour from London Victoria ends at Lewes.</li><li>The other still runs to Eastbourne, and will be busy.</li></ul>',
      'Keep your ticket, as you may be able to <a href="https://www.nationalrail.co.uk/">claim compensation</a>.',
    ],
    routes: ['Between London Victoria and Eastbourne'],
    operators: ['SN'],
    when: { hoursAgo: 2 },
    links: ['page', 'map'],
  },
  {
    title: 'Some trains to Reigate are cancelled',
    paragraphs: [
      'A shortage of train crew means that only one train an hour runs to Reigate.',
      'From East Croydon, it leaves at 56 minutes past.',
    ],
    routes: ['Between London Victoria and Reigate'],
    operators: ['SN'],
    when: { hoursAgo: 3 },
    links: ['page'],
  },
  {
    title: 'Delays through Wembley Central',
    paragraphs: ['A points failure is holding up some southbound trains by about 15 minutes.'],
    operators: ['SN'],
    when: { hoursAgo: 4 },
    links: [],
  },
  {
    title: 'Delays to trains towards Horsham',
    paragraphs: ['A fault on a train at London Bridge is delaying some services by up to 15 minutes.'],
    routes: ['Between Peterborough and Horsham'],
    operators: ['TL'],
    when: { hoursAgo: 1 },
    links: ['page'],
  },
  {
    title: 'No trains between Woking and Guildford',
    paragraphs: ['A fallen tree has been removed, and trains are running normally again.'],
    routes: ['Between London Waterloo and Portsmouth Harbour'],
    operators: ['SW'],
    when: { hoursAgo: 6 },
    links: ['page'],
    isCleared: true,
  },
  {
    title: 'Buses replace some trains between East Croydon and Tattenham Corner',
    paragraphs: [
      'The track is being renewed near Kingswood, so a bus replaces one train an hour.',
      'It calls at Purley, Coulsdon Town, Chipstead, Kingswood and Tadworth.',
    ],
    routes: ['Between East Croydon and Tattenham Corner'],
    operators: ['SN'],
    when: { days: [-1, 2] },
    links: ['page', 'map'],
  },
  ...(
    [
      ['Buses replace late trains', 'Three Bridges and Brighton', 'Tunnel repairs', ['SN', 'TL', 'GX'], [1, 1]],
      ['Fewer trains', 'Reading and Newbury', 'Work on the overhead wires', ['GW'], [1, 3]],
      ['CANCELLED: No trains', 'Sevenoaks and Tonbridge', 'Drainage work', ['SE'], [2, 2]],
      ['No trains', 'Clapham Junction and East Croydon', 'Work on new signals', ['SN', 'GX'], [4, 5]],
      ['Trains are diverted', 'Huddersfield and Leeds', 'Electrification', ['TP', 'NT'], [4, 4]],
      ['Buses replace trains', 'Perth and Pitlochry', 'Bridge repairs', ['SR'], [11, 12]],
      ['Buses replace trains', 'Ely and March', 'Level crossing renewal', ['LE', 'XC', 'EM'], [25, 25]],
    ] as const
  ).map(([change, ends, work, operators, days]) => ({
    title: `${change} between ${ends}`,
    paragraphs: [`${work} will close some lines. Please allow more time for your journey.`],
    routes: [`Between ${ends}`],
    operators,
    when: { days },
    links: ['page'] as const,
  })),
];
