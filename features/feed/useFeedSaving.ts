import { feedIdOf } from '@rowlark/core';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/feedback';
import { useFeedPoller } from '../../context/feeds';
import { useSave } from '../../context/save';
import { splitByOwner } from '../../services/feeds';
import type { ClassData } from '../../services/store/snapshot';
import { feedChange, type FeedSubmission } from './feedChange';
import type { FeedSettings } from './feedForm';

/** Both resolve with whether the feed was stored. */
interface FeedSaving {
  save(submission: FeedSubmission): Promise<boolean>;
  start(submission: FeedSubmission): Promise<boolean>;
}

export function useFeedSaving(dataClass: ClassData): FeedSaving {
  const saveChange = useSave();
  const poller = useFeedPoller();
  const { ask, confirm } = useFeedback();
  const { t } = useTranslation();
  const feedId = feedIdOf(dataClass.id);

  /** A replace feed only mirrors its source, but what a feed has appended cannot be fetched again. */
  async function acceptsLoss({ mode, keepNewest }: FeedSettings): Promise<boolean> {
    const collected =
      dataClass.feed?.mode === 'append' ? splitByOwner(dataClass.objects, feedId).owned.length : 0;
    const kept = mode === 'replace' ? 0 : (keepNewest ?? collected);
    const count = collected - kept;
    return (
      count <= 0 ||
      confirm({
        title: t('feed.lossQuestion.title'),
        message: t('feed.lossQuestion.message', { count }),
        confirmLabel: t('feed.lossQuestion.confirm'),
      })
    );
  }

  async function save(submission: FeedSubmission): Promise<boolean> {
    if (!(await acceptsLoss(submission.settings))) return false;
    return (await saveChange(feedChange(dataClass, submission))) !== undefined;
  }

  async function start(submission: FeedSubmission): Promise<boolean> {
    const count = splitByOwner(dataClass.objects, feedId).others.length;
    const replacesAll =
      submission.settings.mode === 'replace' &&
      count > 0 &&
      (await ask({
        title: t('feed.replaceQuestion.title'),
        message: t('feed.replaceQuestion.message', { count }),
        answers: [
          { label: t('feed.replaceQuestion.replaceAll'), value: true, isDestructive: true },
          { label: t('feed.replaceQuestion.keepMine'), value: false },
        ],
      }));
    if (replacesAll === undefined) return false;
    return save({ ...submission, run: { runId: await poller.claimRun(feedId), replacesAll } });
  }

  return { save, start };
}
