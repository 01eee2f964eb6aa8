import { DAY_MS, RECORD_KINDS, type RecordKind } from '@rowlark/core';
import { findOrCreateAccount } from '../../server/accounts/queries';
import { setSubscription } from '../../server/accounts/setSubscription';
import type { ServerContext } from '../../server/context';
import { writeRecords } from '../../server/records/writeRecords';
import { createI18n } from '../../services/i18n';
import { planTemplate, TEMPLATE_NAMES } from '../../services/templates';
import { addSampleFeedClass } from './sampleFeedClass';
import { sampleRows } from './sampleRows';

export const SAMPLE_EMAIL = 'sample@example.com';

/** Gives an account a class from each template, with a year of made-up objects. */
async function addSampleClasses(context: ServerContext, ownerId: string): Promise<void> {
  const { t } = createI18n('en');
  const rows = sampleRows(context.now());
  for (const template of TEMPLATE_NAMES) {
    const { classId, propertyIds, change } = planTemplate(template, t);
    change.objects = rows[template].map((row) => ({
      classId,
      values: Object.fromEntries(row.map((value, index) => [propertyIds[index], value])),
    }));
    for (const kind of RECORD_KINDS)
      await writeRecords<RecordKind>(context, ownerId, kind, [{ edits: change[kind] ?? [] }]);
  }
}

/** Runs once for each database, so that what a developer changes in the account stays. */
export async function seedSampleAccount(context: ServerContext, feedsUrl: string): Promise<void> {
  const { profile, version } = await findOrCreateAccount(context.pool, SAMPLE_EMAIL);
  if (version > 0) return;
  const subscriptionExpiresAt = new Date(context.now() + 365 * DAY_MS).toISOString();
  await setSubscription(context.pool, profile.id, { tier: 't9999', subscriptionExpiresAt, willRenew: false });
  await addSampleClasses(context, profile.id);
  await addSampleFeedClass(context, profile.id, feedsUrl);
}
