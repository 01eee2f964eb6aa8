import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { decodeJwt } from 'jose';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import {
  invalidReceipt,
  STORE_TIMEOUT_MS,
  tierOfProduct,
  type StoreAccess,
  type StorePurchase,
  type StoreVerifier,
} from './storeVerifier';

export interface AppStoreSettings {
  bundleId: string;
  appAppleId: number;
  issuerId: string;
  keyId: string;
  /** PEM. */
  key: string;
  rootCertificates: Buffer[];
  /** Asks Apple's OCSP responder about each certificate. */
  checksRevocation: boolean;
}

// The library's other environments skip the signature, so they are not here. App Review buys in the sandbox.
const HOSTS = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};

const UNKNOWN_TRANSACTION = [
  APIError.INVALID_TRANSACTION_ID,
  APIError.TRANSACTION_ID_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.ACCOUNT_NOT_FOUND,
];

const claimSchema = z.object({ originalTransactionId: z.string().regex(/^\d{1,32}$/) });

type StoreEnvironment = keyof typeof HOSTS;

function createApiClient(
  { key, keyId, issuerId, bundleId }: AppStoreSettings,
  environment: StoreEnvironment,
  { fetch }: StoreAccess,
): AppStoreServerAPIClient {
  // The library's own request has no timeout.
  class TimedClient extends AppStoreServerAPIClient {
    protected override makeFetchRequest(
      path: string,
      query: URLSearchParams,
      method: string,
      _body: unknown,
      headers: Record<string, string>,
    ): Promise<never> {
      const signal = AbortSignal.timeout(STORE_TIMEOUT_MS);
      // It is typed for node-fetch, and reads only what the standard response has too.
      return fetch(`${HOSTS[environment]}${path}?${query}`, { method, headers, signal }) as Promise<never>;
    }
  }
  return new TimedClient(key, keyId, issuerId, bundleId, environment);
}

/** The library's exceptions carry no message, and do not tell a refusal from an outage. */
function explain(error: unknown): never {
  if (error instanceof VerificationException)
    throw error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
      ? new Error("Apple's certificates could not be checked.")
      : invalidReceipt();
  if (error instanceof APIException)
    throw UNKNOWN_TRANSACTION.includes(Number(error.apiError))
      ? invalidReceipt()
      : new Error(`The App Store answered ${error.httpStatusCode} (${error.apiError}).`);
  throw error;
}

/** The transaction id that a receipt claims. The signature is not checked here, so it may be anyone's. */
function claimedIdOf(signedTransaction: string): string {
  try {
    return claimSchema.parse(decodeJwt(signedTransaction)).originalTransactionId;
  } catch {
    throw invalidReceipt();
  }
}

function accessEndOf(
  status: number | undefined,
  { expiresDate, revocationDate, isUpgraded }: JWSTransactionDecodedPayload,
  renewal: JWSRenewalInfoDecodedPayload,
  now: number,
): number {
  const isStanding = revocationDate === undefined && !isUpgraded;
  if (isStanding && status === Status.ACTIVE) return expiresDate ?? now;
  if (isStanding && status === Status.BILLING_GRACE_PERIOD) return renewal.gracePeriodExpiresDate ?? now;
  return Math.min(revocationDate ?? expiresDate ?? now, now);
}

/** A signature only proves that something was once bought, so every answer comes from the current status. */
function verifierFor(
  environment: StoreEnvironment,
  settings: AppStoreSettings,
  access: StoreAccess,
): Required<StoreVerifier> {
  const { rootCertificates, checksRevocation, bundleId, appAppleId } = settings;
  const signatures = new SignedDataVerifier(
    rootCertificates,
    checksRevocation,
    environment,
    bundleId,
    appAppleId,
  );
  // A receipt only names a purchase, and may outlive its certificate. Revocation is checked on the status.
  const receipts = new SignedDataVerifier(rootCertificates, false, environment, bundleId, appAppleId);
  const api = createApiClient(settings, environment, access);

  async function refresh(originalId: string): Promise<StorePurchase> {
    const { data = [] } = await api.getAllSubscriptionStatuses(originalId);
    const latest = data
      .flatMap((group) => group.lastTransactions ?? [])
      .find((item) => item.originalTransactionId === originalId);
    if (!latest) throw invalidReceipt();
    const [transaction, renewal] = await Promise.all([
      signatures.verifyAndDecodeTransaction(latest.signedTransactionInfo ?? ''),
      signatures.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo ?? ''),
    ]).catch(() => {
      // This came from Apple itself, so the fault is not the buyer's.
      throw new Error(
        "The App Store's answer could not be verified. Check the root certificates, and the way to Apple's OCSP responder.",
      );
    });
    const now = access.now();
    const expiresAt = accessEndOf(latest.status, transaction, renewal, now);
    return {
      id: `${environment}:${originalId}`,
      reference: `${environment}:${originalId}`,
      accountId: transaction.appAccountToken,
      tier: tierOfProduct(bundleId, transaction.productId),
      expiresAt,
      willRenew: expiresAt > now && renewal.autoRenewStatus === AutoRenewStatus.ON,
    };
  }

  async function verify(signedTransaction: string): Promise<StorePurchase> {
    const originalId = claimedIdOf(signedTransaction);
    await receipts
      .verifyAndDecodeTransaction(signedTransaction)
      .catch(async (error: VerificationException) => {
        // The library refuses a forgery just as it refuses everything when our settings are wrong. So the receipt
        // is at fault only if Apple disowns it, or if Apple's own answer passes. Otherwise this throws an outage.
        if (error.status !== VerificationStatus.INVALID_ENVIRONMENT) await refresh(originalId);
        throw error;
      });
    return refresh(originalId);
  }

  async function readNotification(signedPayload: string): Promise<StorePurchase | undefined> {
    const { data } = await signatures.verifyAndDecodeNotification(signedPayload);
    return data?.signedTransactionInfo ? verify(data.signedTransactionInfo) : undefined;
  }

  return { verify, refresh, readNotification };
}

export function createAppStoreVerifier(settings: AppStoreSettings, access: StoreAccess): StoreVerifier {
  const production = verifierFor(Environment.PRODUCTION, settings, access);
  const sandbox = verifierFor(Environment.SANDBOX, settings, access);

  // Tries production and then the sandbox. Each refuses what was signed for the other, before it calls Apple.
  function inEither<T>(read: (verifier: Required<StoreVerifier>) => Promise<T>): Promise<T> {
    return read(production)
      .catch(explain)
      .catch((error: unknown) =>
        error instanceof HttpError ? read(sandbox).catch(explain) : Promise.reject(error),
      );
  }

  return {
    verify: (receipt) => inEither(({ verify }) => verify(receipt)),
    readNotification: (signedPayload) => inEither(({ readNotification }) => readNotification(signedPayload)),
    refresh(reference) {
      const [environment, originalId = ''] = reference.split(':');
      return (environment === Environment.SANDBOX ? sandbox : production).refresh(originalId).catch(explain);
    },
  };
}
