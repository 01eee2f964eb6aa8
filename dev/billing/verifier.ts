import { PAID_TIERS } from '@rowlark/core';
import { z } from 'zod';
import {
  invalidReceipt,
  type StorePurchase,
  type StoreVerifier,
} from '../../server/subscriptions/storeVerifier';

const claimSchema = z.object({
  tier: z.enum(PAID_TIERS),
  expiresAt: z.iso.datetime().transform(Date.parse),
  accountId: z.guid(),
});

async function believe(receipt: string): Promise<StorePurchase> {
  try {
    const claim = claimSchema.parse(JSON.parse(receipt));
    return { ...claim, id: claim.accountId, reference: receipt, willRenew: claim.expiresAt > Date.now() };
  } catch {
    throw invalidReceipt();
  }
}

/** Takes the billing stand-in's receipts at their word. */
export const standInVerifier: StoreVerifier = { verify: believe, refresh: believe };
