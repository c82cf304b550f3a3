import type { Feed } from '../feed.ts';
import { readSoapResult } from './soap-result.ts';
import type { Parse, Transport } from './transport.ts';

const RTTI = 'http://thalesgroup.com/RTTI';

/** Each action keeps the date of the version that introduced it. */
const ACTION_DATES = {
  GetDepBoardWithDetails: '2015-05-14',
  GetDepartureBoard: '2012-01-13',
  GetServiceDetails: '2012-01-13',
};
type Operation = keyof typeof ACTION_DATES;
type Fields = Record<string, string | number | undefined>;

const escapeXml = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');

const elements = (fields: Fields) =>
  Object.entries(fields)
    .map(([name, value]) => (value === undefined ? '' : `<${name}>${escapeXml(String(value))}</${name}>`))
    .join('');

function envelope({ key, url }: Feed, operation: Operation, fields: Fields): string {
  // An endpoint reads only its own version's namespace.
  const version = url.includes('ldb11.asmx') ? '2017-10-01' : '2021-11-01';
  return `<?xml version="1.0" encoding="utf-8"?>
<soap:Envelope xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/">
  <soap:Header>
    <AccessToken xmlns="${RTTI}/2013-11-28/Token/types">${elements({ TokenValue: key })}</AccessToken>
  </soap:Header>
  <soap:Body>
    <${operation}Request xmlns="${RTTI}/${version}/ldb/">${elements(fields)}</${operation}Request>
  </soap:Body>
</soap:Envelope>`;
}

/** OpenLDBWS, the older way in, where one token serves every operation. */
export function soapTransport(feed: Feed): Transport {
  function call<T>(operation: Operation, fields: Fields, parse: Parse<T>) {
    const headers = {
      'content-type': 'text/xml; charset=utf-8',
      soapaction: `"${RTTI}/${ACTION_DATES[operation]}/ldb/${operation}"`,
    };
    // An expired id may be refused with a fault, and SOAP sends every fault as a 500.
    const ordinaryStatus = operation === 'GetServiceDetails' ? 500 : undefined;
    const body = envelope(feed, operation, fields);
    return feed.request({ headers, body, ordinaryStatus }, (xml) => parse(readSoapResult(xml)));
  }

  return {
    // The schema fixes the order of these fields.
    board: (operation, { numRows, crs, filterCrs, timeOffset, timeWindow }, parse) =>
      call(operation, { numRows, crs, filterCrs, filterType: filterCrs && 'to', timeOffset, timeWindow }, parse),
    details: (serviceID, parse) => call('GetServiceDetails', { serviceID }, parse),
  };
}
