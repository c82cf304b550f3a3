import type { Impact, ServiceStatus } from '@train-times/core/api/incidents';
import type { Element } from '../push-port/element.ts';
import { elementsAt, readItems, textAt } from './items.ts';

/** The status is free text. Only the very words count as good news. */
function impactOf(status: string): Impact {
  if (/^good service\.?$/i.test(status)) return 'none';
  return /\b((major|severe) (delays|disruption)|do not travel)\b/i.test(status) ? 'severe' : 'minor';
}

function readOperator(item: Element): ServiceStatus | null {
  const id = textAt(item, 'TocCode');
  const name = textAt(item, 'TocName');
  const given = textAt(item, 'Status');
  if (!id || !name || !given) return null;
  const status = given === 'Custom' ? textAt(item, 'StatusDescription') || 'Disruption' : given;
  const incidentIds = elementsAt(item, 'ServiceGroup').map((group) => textAt(group, 'CurrentDisruption'));
  return { id, name, status, impact: impactOf(status), incidentIds: incidentIds.reverse() };
}

/** Reads the National Service Indicator, version 4. */
export async function parseServiceIndicator(xml: string): Promise<ServiceStatus[]> {
  const operators = await readItems(xml, 'NSI', readOperator);
  if (operators.length === 0) throw new Error('No operator is listed');
  return operators;
}
