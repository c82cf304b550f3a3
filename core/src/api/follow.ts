import * as z from 'zod';

export const MAX_FOLLOWS_PER_INSTALL = 3;

export const stopRef = z.object({
  stationId: z.string().regex(/^[A-Z]{3}$/, 'must be a three-letter station code'),
  visitIndex: z.int().min(0).max(9).describe('0 for the first call at the station after boarding, 1 for the second.'),
});
export type StopRef = z.infer<typeof stopRef>;

export const alertHistory = z
  .object({
    platform: z.string().max(20).nullable(),
    lateMinutes: z.int().min(0).describe('The longest delay that the user has been told of.'),
    hasAlertedUnknownDelay: z.boolean(),
    cancellation: z.enum(['train', 'stop']).nullable(),
    hasAlertedNextStop: z.boolean(),
    generatedAt: z.number().describe('The time of the data behind the last alert, in Unix milliseconds.'),
  })
  .meta({ id: 'AlertHistory', description: 'What the user already knows, and must not be told again.' });
export type AlertHistory = z.infer<typeof alertHistory>;

const apnsToken = z.string().regex(/^[0-9a-f]{32,512}$/i, 'must be a hexadecimal APNs token');
const fcmToken = z.string().regex(/^[\w:.-]{32,4096}$/, 'must be an FCM registration token');

export const pushTokens = z
  .discriminatedUnion('provider', [
    z
      .object({
        provider: z.literal('apns'),
        deviceToken: apnsToken.nullable().describe('For alerts. Null if notifications are not allowed.'),
        activityToken: apnsToken.nullable().describe('For the Live Activity. Null if there is none.'),
      })
      .refine(({ deviceToken, activityToken }) => deviceToken ?? activityToken, 'must include at least one token'),
    z.object({ provider: z.literal('fcm'), deviceToken: fcmToken, activityToken: z.null().default(null) }),
  ])
  .meta({ id: 'PushTokens' });

export type PushProvider = 'apns' | 'fcm';

export interface PushTokens {
  readonly provider: PushProvider;
  readonly deviceToken: string | null;
  readonly activityToken: string | null;
}

export const followRequest = z.object({
  serviceId: z.string().min(1).max(200).describe("A departure's `serviceId`. Its station is where the user boards."),
  stop: stopRef,
  tokens: pushTokens,
  alertHistory: alertHistory.optional().describe('Defaults to the current state of the service.'),
});
export type FollowRequest = z.infer<typeof followRequest>;

export const followAnswer = z.object({ followId: z.string() });
