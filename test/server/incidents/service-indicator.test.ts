import { parseServiceIndicator } from '@train-times/server/feeds/knowledgebase/service-indicator';
import { expect, test } from 'vitest';
import { createIndicatorXml } from '../../support/knowledgebase-xml.ts';

const parseOperator = async (item) => (await parseServiceIndicator(createIndicatorXml(item)))[0];

test.each([
  [{ Status: 'Good service' }, 'Good service', 'none'],
  [{ Status: 'Major delays on some routes' }, 'Major delays on some routes', 'severe'],
  [{ Status: 'Custom', StatusDescription: 'Good service except at Lewes' }, 'Good service except at Lewes', 'minor'],
  [{ Status: 'Custom' }, 'Disruption', 'minor'],
])('%j has the status "%s" and the impact %s', async (item, status, impact) => {
  expect(await parseOperator(item)).toMatchObject({ status, impact });
});

test('incident ids are sorted newest first', async () => {
  const ServiceGroup = [{ CurrentDisruption: 'OLD' }, { CurrentDisruption: 'NEW' }];
  expect((await parseOperator({ ServiceGroup })).incidentIds).toEqual(['NEW', 'OLD']);
});

test.each(['<NSI/>', '<html/>', createIndicatorXml({ Status: undefined })])('%s is rejected', async (xml) => {
  await expect(parseServiceIndicator(xml)).rejects.toThrow();
});
