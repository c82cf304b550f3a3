/** Darwin gives each cause one number, with a wording for a delay and another for a cancellation. */
export const CAUSES = [
  'a fault on this train',
  'a fault with the signalling system',
  'a points failure',
  'a shortage of train crew',
  'a speed restriction',
  'a passenger being taken ill',
  'trespassers on the railway',
  'congestion',
  'a delay on a previous journey',
] as const;

export type Cause = (typeof CAUSES)[number];

export const reasonCode = (cause: Cause) => 100 + CAUSES.indexOf(cause);
export const delayReason = (cause: Cause) => `This service has been delayed by ${cause}`;
export const cancelReason = (cause: Cause) => `This service has been cancelled because of ${cause}`;
