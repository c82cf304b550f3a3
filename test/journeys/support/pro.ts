import { randomUUID } from 'node:crypto';
import { STOREFRONT_PATH } from '../../../dev/store/catalogue.ts';

async function postJson(url, body, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`POST ${url} answered ${response.status}: ${await response.text()}`);
  return response.json();
}

/** Buys Pro in the demo's sandbox store, and returns the values that the app would have stored after doing so. */
export async function buyPro(apiUrl, storeAccountId) {
  const installId = randomUUID();
  const receipt = await postJson(`${apiUrl}${STOREFRONT_PATH}/apple/${storeAccountId}`, { productId: 'pro_yearly' });
  const entitlement = await postJson(`${apiUrl}/entitlement/purchase`, receipt, { 'x-install-id': installId });
  return { 'install-id': installId, entitlement: { ...entitlement, checkedAt: new Date().toISOString() } };
}
