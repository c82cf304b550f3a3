import { screen } from 'expo-router/testing-library';
import { FREE_ENTITLEMENT, PRO_ENTITLEMENT } from '../../support/pro-answers';
import { launch } from './launch';

export const queryPaywall = () => screen.queryByRole('heading', { name: 'Train Times Pro' });

export const respondWithStatus = (status) => () => new Response('{}', { status });

/** Launches without Pro, on a server that accepts every receipt and lists them in `submissions`. */
export async function launchFreeUser({ answers = {}, ...options } = {}) {
  const submissions = [];
  function acceptReceipt({ pathname }, { headers, body }) {
    submissions.push({ pathname, installId: headers['x-install-id'], receipt: JSON.parse(body) });
    return PRO_ENTITLEMENT;
  }
  const subscriptionAnswers = {
    '/entitlement': () => (submissions.length > 0 ? PRO_ENTITLEMENT : FREE_ENTITLEMENT),
    '/entitlement/purchase': acceptReceipt,
    '/entitlement/restore': acceptReceipt,
  };
  const app = await launch({ isPro: false, answers: { ...subscriptionAnswers, ...answers }, ...options });
  return { ...app, submissions };
}
