import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseBoard } from './parse.ts';
import { readSoapResult } from './soap-result.ts';
import { board, list, row, stop } from './wire.fixtures.ts';

const envelope = (body) => `<s:Envelope xmlns:s="urn:soap"><s:Body>${body}</s:Body></s:Envelope>`;
const place = (crs) => `<a:locationName>${crs} station</a:locationName><a:crs>${crs}</a:crs>`;

const ONE_BUS = envelope(`<GetDepBoardWithDetailsResponse xmlns="urn:ldb"><GetStationBoardResult>
  <a:generatedAt>2027-01-07T12:00:00+00:00</a:generatedAt>${place('ECR')}
  <a:nrccMessages><b:message>&lt;P&gt;Lifts &amp;amp; stairs&lt;/P&gt;</b:message></a:nrccMessages>
  <c:trainServices/>
  <c:busServices><c:service>
    <a:std>12:05</a:std><a:etd>Cancelled</a:etd><a:isCancelled>true</a:isCancelled><a:length>1</a:length>
    <a:operator>Southern</a:operator><a:operatorCode>SN</a:operatorCode><a:serviceID>0123</a:serviceID>
    <c:origin><a:location>${place('VIC')}</a:location></c:origin>
    <c:destination><a:location>${place('BTN')}</a:location></c:destination>
    <c:formation><c:coaches><c:coach number="A"><c:toilet>Standard</c:toilet></c:coach></c:coaches></c:formation>
    <c:subsequentCallingPoints><c:callingPointList serviceType="bus">
      <c:callingPoint>${place('BTN')}<c:st>13:30</c:st><c:et>On time</c:et></c:callingPoint>
    </c:callingPointList></c:subsequentCallingPoints>
  </c:service></c:busServices>
</GetStationBoardResult></GetDepBoardWithDetailsResponse>`);

test('a SOAP board with one of everything reads the same as its JSON form', () => {
  const stops = [stop('BTN', '13:30')];
  const bus = row('12:05', stops, {
    serviceID: '0123',
    serviceType: 'bus',
    etd: 'Cancelled',
    isCancelled: true,
    length: 1,
    formation: { coaches: [{ number: 'A', toilet: { Value: 'Standard' } }] },
    subsequentCallingPoints: [list(stops, { serviceType: 'bus' })],
  });
  const json = board('2027-01-07T12:00:00Z', [], { busServices: [bus], nrccMessages: [{ Value: 'Lifts & stairs' }] });
  expect(parseBoard(readSoapResult(ONE_BUS), 0)).toEqual(parseBoard(json, 0));
});

test.each(['<GetServiceDetailsResult xsi:nil="true"/>', ''])('an empty result is null: %s', (result) => {
  expect(readSoapResult(envelope(`<GetServiceDetailsResponse>${result}</GetServiceDetailsResponse>`))).toBeNull();
});

test('an answer cut short anywhere is refused', () => {
  fc.assert(
    fc.property(fc.nat(ONE_BUS.length - 1), (length) => {
      expect(() => readSoapResult(ONE_BUS.slice(0, length))).toThrow();
    }),
  );
});

test.each([
  ['a fault', envelope('<s:Fault><faultstring>No</faultstring></s:Fault>'), 'Not a SOAP response'],
  ['deep nesting', '<a>'.repeat(100_000), 'Nested too deeply'],
  ['an entity of its own', '<!DOCTYPE a [<!ENTITY b "c">]><aResponse>&b;</aResponse>', 'undefined entity'],
])('%s is refused', (_what, xml, message) => {
  expect(() => readSoapResult(xml)).toThrow(message);
});
