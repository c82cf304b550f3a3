export interface Licence {
  readonly name: string;
  readonly url: string;
}

/** What the licences of one part of the bundled geography ask the app to say. */
export interface Credit {
  readonly subject: string;
  readonly text: string;
  readonly licences: readonly Licence[];
}

const CC_BY_SA = { name: 'CC BY-SA 4.0', url: 'https://creativecommons.org/licenses/by-sa/4.0/' };
const ISC = { name: 'ISC licence', url: 'https://opensource.org/license/isc-license-txt' };
const ODBL = { name: 'Open Database Licence 1.0', url: 'https://opendatacommons.org/licenses/odbl/1-0/' };
const OGL = {
  name: 'Open Government Licence 3.0',
  url: 'https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/',
};
const TFL = {
  name: 'TfL Open Data licence',
  url: 'https://tfl.gov.uk/corporate/terms-and-conditions/transport-data-service',
};

const PUBLIC_SECTOR = 'Contains public sector information licensed under the Open Government Licence v3.0.';

export const geographyCredits: readonly Credit[] = [
  {
    subject: 'Track and timing points',
    text: `Raileasy Ltd, Network Rail and GB Railway Data Ltd. Joined, corrected and simplified for this app. ${PUBLIC_SECTOR}`,
    licences: [CC_BY_SA, OGL],
  },
  {
    subject: 'Rail stations',
    text: `davwheat, Trainline EU and their sources, with positions from the Department for Transport. ${PUBLIC_SECTOR}`,
    licences: [ODBL, OGL],
  },
  {
    subject: 'Underground stations and lines',
    text:
      '© OpenStreetMap contributors. Powered by TfL Open Data. Contains OS data © Crown copyright and database ' +
      'rights 2016 and Geomni UK Map data © and database rights 2019.',
    licences: [ODBL, TFL],
  },
  {
    subject: 'Coast of Great Britain',
    text:
      'Contains Ordnance Survey, Office of National Statistics, National Records Scotland and LPS Intellectual ' +
      'Property data © Crown copyright and database right [2016].',
    licences: [OGL],
  },
  {
    subject: 'Other coasts',
    text:
      'Natural Earth, from world-atlas. Copyright 2013-2019 Michael Bostock. Permission to use, copy, modify, ' +
      'and/or distribute this software for any purpose with or without fee is hereby granted, provided that the ' +
      'above copyright notice and this permission notice appear in all copies.',
    licences: [ISC],
  },
];
