import { feedIdOf } from '@rowlark/core';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/feedback';
import { useFeedPoller } from '../../context/feeds';
import { useSave } from '../../context/save';
import { splitByOwner } from '../../services/feeds';
import type { ClassData } from '../../services/store/snapshot';
import { feedChange, type FeedSetting } from './feedChange';

interface FeedSaving {
  /** Resolves with whether the feed was stored. */
  save(setting: FeedSetting): Promise<boolean>;
  start(setting: FeedSetting): Promise<void>;
}

export function useFeedSaving(dataClass: ClassData): FeedSaving {
  const saveChange = useSave();
  const poller = useFeedPoller();
  const { ask } = useFeedback();
  const { t } = useTranslation();
  const feedId = feedIdOf(dataClass.id);

  async function save(setting: FeedSetting): Promise<boolean> {
    return (await saveChange(feedChange(dataClass, setting))) !== undefined;
  }

  async function start(setting: FeedSetting): Promise<void> {
    const count = splitByOwner(dataClass.objects, feedId).others.length;
    const replacesAll =
      setting.settings.mode === 'replace' &&
      count > 0 &&
      (await ask({
        title: t('feed.replaceQuestion.title'),
        message: t('feed.replaceQuestion.message', { count }),
        answers: [
          { label: t('feed.replaceQuestion.replaceAll'), value: true, isDestructive: true },
          { label: t('feed.replaceQuestion.keepMine'), value: false },
        ],
      }));
    if (replacesAll === undefined) return;
    await save({ ...setting, run: { runId: await poller.claimRun(feedId), replacesAll } });
  }

  return { save, start };
}
