import { OPERATORS } from '../../railway/fleet.ts';
import { INCIDENTS } from '../../railway/incidents.ts';
import { requireMarketplaceKey } from '../marketplace.ts';
import type { StandIn } from '../stand-in.ts';
import { element, textElement, XML_DECLARATION } from '../wire.ts';
import { incidentNumber } from './incidents.ts';

const NAMESPACE = { xmlns: 'http://nationalrail.co.uk/xml/serviceindicator' };
const FREIGHT = 'ZZ';

function operatorXml(code: string, name: string): string {
  const open = INCIDENTS.filter(
    (each) => 'hoursAgo' in each.when && !each.isCleared && each.operators.some((own) => own === code),
  );
  const [newest] = open;
  return element(
    'TOC',
    {},
    textElement('TocCode', code),
    textElement('TocName', name),
    textElement('Status', newest ? 'Custom' : 'Good service'),
    textElement('StatusImage', newest ? 'icon-note-noshadow.png' : 'icon-tick2.png'),
    newest ? textElement('StatusDescription', newest.title) : '',
    ...open
      .toReversed()
      .map((each) => element('ServiceGroup', {}, textElement('CurrentDisruption', incidentNumber(each)))),
  );
}

export const serviceIndicatorFile: StandIn = (routes, { key }) => {
  requireMarketplaceKey(routes, key);
  const operators = Object.entries(OPERATORS).flatMap(([code, { name }]) =>
    code === FREIGHT ? [] : operatorXml(code, name),
  );
  const xml = XML_DECLARATION + element('NSI', NAMESPACE, ...operators);
  routes.get('/', (_request, reply) => reply.type('application/xml').send(xml));
};
