import {
  APIError,
  APIException,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import { NotificationRefusedError, PurchaseRefusedError, StoreUnavailableError } from '../errors.ts';
import type { AppStoreSettings } from '../settings.ts';
import { AppStoreApi } from './app-store-api.ts';
import type { PurchaseKey, PurchaseStatus, StoreClient, StoreNotification } from './store-client.ts';

const UNKNOWN_PURCHASE_ERRORS = new Set<number | null>([
  APIError.ACCOUNT_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
]);

interface Backend {
  readonly api: AppStoreApi;
  readonly verifier: SignedDataVerifier;
}

function createBackend(settings: AppStoreSettings, environment: Environment, url: string, timeoutMs: number): Backend {
  // Signed data only names a purchase, whose status is then fetched from Apple. Online checks would add a dependency on
  // OCSP, and would refuse a stored transaction once its signing certificate has expired.
  const enableOnlineChecks = false;
  const { rootCertificate, bundleId, appAppleId } = settings;
  return {
    api: new AppStoreApi(settings, { environment, url, timeoutMs }),
    verifier: new SignedDataVerifier([rootCertificate], enableOnlineChecks, environment, bundleId, appAppleId),
  };
}

async function decodeStatus(item: LastTransactionsItem, verifier: SignedDataVerifier): Promise<PurchaseStatus> {
  const transaction = await verifier.verifyAndDecodeTransaction(item.signedTransactionInfo ?? '');
  let expiresAt: number | undefined;
  if (item.status === Status.ACTIVE) {
    expiresAt = transaction.expiresDate;
  } else if (item.status === Status.BILLING_GRACE_PERIOD) {
    expiresAt = (await verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo ?? '')).gracePeriodExpiresDate;
  }
  return {
    productId: transaction.productId ?? '',
    expiresAt: transaction.revocationDate === undefined ? (expiresAt ?? null) : null,
    replacedExternalId: null,
    needsAcknowledgement: false,
  };
}

export class AppStoreClient implements StoreClient {
  /** App Review buys in the sandbox. Xcode and LocalTesting are omitted: the library skips their signature checks. */
  private readonly backends: Record<PurchaseKey['environment'], Backend>;

  constructor(settings: AppStoreSettings, timeoutMs: number) {
    this.backends = {
      production: createBackend(settings, Environment.PRODUCTION, settings.urls.production, timeoutMs),
      sandbox: createBackend(settings, Environment.SANDBOX, settings.urls.sandbox, timeoutMs),
    };
  }

  async identifyPurchase(purchaseToken: string): Promise<PurchaseKey> {
    const verified = await this.verifyInAnyEnvironment((verifier) =>
      verifier.verifyAndDecodeTransaction(purchaseToken),
    );
    const externalId = verified?.payload.originalTransactionId;
    if (!externalId) throw new PurchaseRefusedError('purchaseToken is not signed by the App Store for this app');
    return { store: 'apple', environment: verified.environment, externalId };
  }

  async fetchStatus({ environment, externalId }: PurchaseKey): Promise<PurchaseStatus | null> {
    const { api, verifier } = this.backends[environment];
    try {
      const { data: groups } = await api.getAllSubscriptionStatuses(externalId);
      if (!groups) throw new TypeError('The status response has no data field');
      const item = groups
        .flatMap((group) => group.lastTransactions ?? [])
        .find(({ originalTransactionId }) => originalTransactionId === externalId);
      return item ? await decodeStatus(item, verifier) : null;
    } catch (error) {
      if (!(error instanceof APIException)) throw new StoreUnavailableError('apple');
      if (UNKNOWN_PURCHASE_ERRORS.has(error.apiError)) return null;
      throw new StoreUnavailableError('apple', error.httpStatusCode);
    }
  }

  async verifyNotification({ payload }: StoreNotification): Promise<PurchaseKey | null> {
    const verified = await this.verifyInAnyEnvironment((verifier) => verifier.verifyAndDecodeNotification(payload));
    if (!verified) throw new NotificationRefusedError();
    const signedTransaction = verified.payload.data?.signedTransactionInfo;
    return signedTransaction ? this.identifyPurchase(signedTransaction) : null;
  }

  /** Returns null if no environment's verifier accepts the data. */
  private async verifyInAnyEnvironment<Payload>(verify: (verifier: SignedDataVerifier) => Promise<Payload>) {
    for (const environment of ['production', 'sandbox'] as const) {
      try {
        return { environment, payload: await verify(this.backends[environment].verifier) };
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
      }
    }
    return null;
  }
}
