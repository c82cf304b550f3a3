import type { StoreName } from '@train-times/core/api/entitlement';
import { ApiError } from '../http/errors.ts';

export class PurchaseRefusedError extends ApiError {
  constructor(reason: string) {
    super('purchase_refused', `The purchase was refused: ${reason}.`);
  }
}

export class NotificationRefusedError extends ApiError {
  constructor() {
    super('unauthenticated', 'The notification is not signed by the store for this app.');
  }
}

/** The store gave no verdict. It has no `cause`, because the libraries' errors contain keys and purchase tokens. */
export class StoreUnavailableError extends ApiError {
  constructor(store: StoreName, httpStatus?: number) {
    const detail = httpStatus === undefined ? 'no valid response' : `HTTP ${httpStatus}`;
    super('unavailable', `The store "${store}" is unavailable (${detail}). Try again later.`);
  }
}
