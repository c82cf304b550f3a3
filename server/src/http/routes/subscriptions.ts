import { errorAnswer } from '@train-times/core/api/common';
import { entitlement, INSTALL_ID_HEADER, installIdHeaders, receipt } from '@train-times/core/api/entitlement';
import { plansAnswer } from '@train-times/core/api/plans';
import * as z from 'zod';
import type { SubscriptionSettings } from '../../subscriptions/settings.ts';
import type { Subscriptions } from '../../subscriptions/subscriptions.ts';
import type { Api } from '../api.ts';

const plansSchema = {
  summary: 'The Pro plans, and the addresses of the terms and the privacy policy',
  response: { 200: plansAnswer, default: errorAnswer },
};

const entitlementSchema = {
  summary: 'Whether an installation has Pro',
  headers: installIdHeaders,
  response: { 200: entitlement, default: errorAnswer },
};

const RECEIPT_SUMMARIES = {
  '/entitlement/purchase': 'Verify a new purchase with its store, and record it for an installation',
  '/entitlement/restore': 'Verify an earlier purchase with its store, and record it for another installation',
};

const notificationResponse = { 200: z.object({}), default: errorAnswer };

const appleNotificationSchema = {
  summary: 'Receive an App Store Server Notification (version 2)',
  body: z.object({ signedPayload: z.string() }),
  response: notificationResponse,
};

const googleNotificationSchema = {
  summary: 'Receive a Google Play real-time developer notification, as an authenticated Pub/Sub push',
  body: z.object({ message: z.object({ data: z.string().default('') }) }),
  response: notificationResponse,
};

export function registerSubscriptionRoutes(api: Api, subscriptions: Subscriptions, settings: SubscriptionSettings) {
  api.get('/plans', { schema: plansSchema }, (_request, reply) => {
    void reply.header('cache-control', 'public, max-age=300');
    return settings.catalogue;
  });

  api.get('/entitlement', { schema: entitlementSchema }, ({ headers }, reply) => {
    void reply.header('cache-control', 'no-store');
    return subscriptions.getEntitlement(headers[INSTALL_ID_HEADER]);
  });

  // Each receipt costs a request from the store's quota.
  const config = { rateLimit: { max: settings.receiptsPerMinute } };
  for (const [path, summary] of Object.entries(RECEIPT_SUMMARIES)) {
    api.post(path, { schema: { ...entitlementSchema, summary, body: receipt }, config }, ({ headers, body }) =>
      subscriptions.redeemReceipt(headers[INSTALL_ID_HEADER], body),
    );
  }

  api.post('/notifications/apple', { schema: appleNotificationSchema }, async ({ body }) => {
    await subscriptions.handleNotification('apple', { payload: body.signedPayload });
    return {};
  });

  api.post('/notifications/google', { schema: googleNotificationSchema }, async ({ body, headers }) => {
    await subscriptions.handleNotification('google', {
      payload: body.message.data,
      authorization: headers.authorization,
    });
    return {};
  });
}
