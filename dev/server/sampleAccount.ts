import { Readable } from 'node:stream';
import { createUploadKey, DAY_MS, isMediaKind, RECORD_KINDS, type RecordKind } from '@rowlark/core';
import { findOrCreateAccount } from '../../server/accounts/queries';
import { setSubscription } from '../../server/accounts/setSubscription';
import type { ServerContext } from '../../server/context';
import { storeFile } from '../../server/media/storeFile';
import { writeRecords } from '../../server/records/writeRecords';
import { createI18n } from '../../services/i18n';
import { exampleObjectsOf, planTemplate, TEMPLATE_NAMES } from '../../services/templates';
import { addSampleFeedClass } from './sampleFeedClass';
import { drawPicture } from './samplePictures';
import { sampleRows } from './sampleRows';

export const SAMPLE_EMAIL = 'sample@example.com';

async function storePicture(context: ServerContext, ownerId: string, bytes: Buffer): Promise<string> {
  const key = createUploadKey();
  const file = { chunks: Readable.from([bytes]), declaredBytes: bytes.length };
  await storeFile(context, { ownerId, key, kind: 'picture' }, file);
  return key;
}

/** Gives an account the classes of every template, with a year of made-up objects. */
async function addSampleClasses(context: ServerContext, ownerId: string): Promise<void> {
  const setting = { t: createI18n('en').t, regionCode: 'IE', now: context.now() };
  const rowsByClass = sampleRows(setting.now);
  for (const template of TEMPLATE_NAMES) {
    const plan = planTemplate(template, setting);
    for (const kind of RECORD_KINDS)
      await writeRecords<RecordKind>(context, ownerId, kind, [{ edits: plan.change[kind] ?? [] }]);

    for (const planned of plan.classes) {
      const { name, examples } = planned.source;
      const rows = rowsByClass[name] ?? examples;
      const objects = exampleObjectsOf(rows, planned, plan, setting);
      const picture = planned.properties.find(({ type }) => isMediaKind(type));
      for (const [position, { values }] of objects.entries()) {
        const bytes = await drawPicture(name, rows[position] ?? []);
        if (picture && bytes) values[picture.id] = await storePicture(context, ownerId, bytes);
      }
      await writeRecords(context, ownerId, 'objects', [{ edits: objects }]);
    }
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
