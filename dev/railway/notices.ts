interface Notice {
  readonly stations: readonly string[];
  readonly category: 'Train' | 'Station';
  readonly text: string;
  readonly link?: { readonly text: string; readonly url: string };
}

const DISRUPTIONS = { text: 'Status and Disruptions', url: 'https://www.nationalrail.co.uk/status-and-disruptions/' };

export const NOTICES: readonly Notice[] = [
  {
    stations: ['ECR', 'PUR', 'TAT'],
    category: 'Train',
    text: 'Buses replace some trains between East Croydon and Tattenham Corner. More details are in ',
    link: DISRUPTIONS,
  },
  {
    stations: ['LWS', 'PLG', 'HMD', 'EBN'],
    category: 'Train',
    text: 'A signalling fault means that some trains to Eastbourne end at Lewes. More details are in ',
    link: DISRUPTIONS,
  },
  { stations: ['CLJ'], category: 'Station', text: 'The lift to platforms 13 and 14 is out of order.' },
  { stations: ['MAN'], category: 'Station', text: 'The moving walkway to platforms 13 and 14 is closed for repair.' },
];
