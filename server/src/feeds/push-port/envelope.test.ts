import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { openEnvelope, parseMessage } from './envelope.ts';
import { readUpdates } from './read-updates.ts';
import { parseXml, streamXml } from './xml.ts';

// One constructed message in both forms.
const XML = `<?xml version="1.0"?><Pport ts="2027-01-07T23:00:00Z" xmlns:f="urn:f"><uR>
  <schedule rid="1" uid="A" ssd="2027-01-07" toc="GR">
    <OPOR tpl="HRNSY" wtd="23:20"/><OR tpl="KNGX" wta="23:30" wtd="23:50" ptd="23:50"/><PP tpl="FNPK" wtp="23:55:30"/>
    <PP tpl="HATFILD" wtp="00:10"/><IP tpl="WLWYNGC" wta="00:10" wtd="00:11" ptd="00:11"/><PP tpl="DIGSWEL" wtp="00:11"/>
    <DT tpl="STEVNGE" wta="00:20" pta="00:20"/><PP tpl="HITCHIN" wtp="00:25" can="true"/>
    <DT tpl="PBRO" wta="00:50" pta="00:50" can="true"/><cancelReason>100</cancelReason>
  </schedule>
  <TS rid="1"><f:LateReason tiploc="FNPK">101</f:LateReason>
    <f:Location tpl="KNGX" wtd="23:50"><f:dep at="23:52"/><f:plat>4</f:plat><f:length>8</f:length></f:Location>
    <f:Location tpl="PBRO" wta="00:50"><f:plat platsup="true">1</f:plat><f:suppr>true</f:suppr></f:Location>
  </TS>
  <OW id="9"><Station crs="KGX"/><Msg><p>&lt;b> See <a href="https://example.org/?a=1&amp;b">this</a>.</p><p><a href="javascript:x">No</a></p></Msg></OW>
</uR></Pport>`;

const JSON_FORM = JSON.stringify({
  ts: '2027-01-07T23:00:00Z',
  uR: {
    schedule: {
      ...{ rid: '1', uid: 'A', ssd: '2027-01-07', toc: 'GR', cancelReason: '100' },
      OR: { tpl: 'KNGX', wta: '23:30', wtd: '23:50', ptd: '23:50' },
      IP: { tpl: 'WLWYNGC', wta: '00:10', wtd: '00:11', ptd: '00:11' },
      DT: [
        { tpl: 'STEVNGE', wta: '00:20', pta: '00:20' },
        { tpl: 'PBRO', wta: '00:50', pta: '00:50', can: 'true' },
      ],
      PP: [
        { tpl: 'FNPK', wtp: '23:55:30' },
        { tpl: 'HATFILD', wtp: '00:10' },
        { tpl: 'DIGSWEL', wtp: '00:11' },
        { tpl: 'HITCHIN', wtp: '00:25', can: 'true' },
      ],
      OPOR: { tpl: 'HRNSY', wtd: '23:20' },
    },
    TS: {
      rid: '1',
      LateReason: { tiploc: 'FNPK', '': '101' },
      Location: [
        { tpl: 'KNGX', wtd: '23:50', dep: { at: '23:52' }, plat: '4', length: '8' },
        { tpl: 'PBRO', wta: '00:50', plat: { platsup: 'true', '': '1' }, suppr: 'true' },
      ],
    },
    OW: {
      id: '9',
      Station: { crs: 'KGX' },
      Msg: {
        p: [
          { '': ['<b> See ', '.'], a: { href: 'https://example.org/?a=1&b', '': 'this' } },
          { a: { href: 'javascript:x', '': 'No' } },
        ],
      },
    },
  },
});

const updatesIn = (message) => parseMessage(message).flatMap(readUpdates);

describe('a message', () => {
  test('reads the same from the XML, JSON and base topics', () => {
    expect(updatesIn(XML).map(({ type }) => type)).toEqual(['heartbeat', 'schedule', 'reports', 'notice']);
    expect(updatesIn(JSON_FORM)).toEqual(updatesIn(XML));
    expect(updatesIn(btoa(XML))).toEqual(updatesIn(XML));
  });

  test("keeps a notice's text as text, and only its web links", () => {
    expect(updatesIn(XML)[3].notice.text.map(({ spans }) => spans)).toEqual([
      [{ text: '<b> See ' }, { text: 'this', url: 'https://example.org/?a=1&b' }, { text: '.' }],
      [{ text: 'No' }],
    ]);
  });

  test('is refused if it is too large or too deep', () => {
    expect(() => openEnvelope(`<Pport>${' '.repeat(2 ** 20)}</Pport>`)).toThrow('too large');
    expect(() => parseMessage('<a>'.repeat(1000))).toThrow('too deeply');
    expect(() => parseMessage(`${'{"x":'.repeat(1000)}1${'}'.repeat(1000)}`)).toThrow('too deeply');
  });

  test('is refused wherever it is cut short', () => {
    const lengths = fc.integer({ min: XML.indexOf('<Pport') + 6, max: XML.length - 1 });
    fc.assert(fc.property(lengths, (length) => void expect(() => parseMessage(XML.slice(0, length))).toThrow()));
  });
});

test('documents end to end read the same in pieces of any size', async () => {
  const whole = [XML, XML, XML].flatMap(parseXml);
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 400 }), async (size) => {
      const pieces = XML.repeat(3).match(new RegExp(`.{1,${size}}`, 'gs'));
      expect(await Array.fromAsync(streamXml(pieces))).toEqual(whole);
    }),
    { numRuns: 20 },
  );
});
