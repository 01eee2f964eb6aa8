import { zodResolver } from '@hookform/resolvers/zod';
import { createShortId } from '@rowlark/core';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useFormDraft } from '../../context/formDrafts';
import { goBack } from '../../hooks/goBack';
import { useKeptForm } from '../../hooks/useKeptForm';
import { lacksOrder } from '../../services/feeds';
import type { TargetProperty } from '../../services/importing';
import type { ClassData } from '../../services/store/snapshot';
import type { FeedSubmission } from './feedChange';
import {
  feedDraftOf,
  feedFormSchema,
  presetFor,
  propertyChoices,
  type FeedControl,
  type Preset,
  type PropertyChoices,
} from './feedForm';
import { keptFeedFormSchema, useRestoredSettings } from './keptFeedForm';
import { useFeedSaving } from './useFeedSaving';
import { useFeedTest, type FeedTest } from './useFeedTest';

const PROPERTY_OPTIONS = ['keyPropertyId', 'fetchTimePropertyId'] as const;

type FormPart = 'source' | 'run';

export interface FormTest extends FeedTest {
  /** The option that its reply turned on, for as long as the user leaves it on. */
  preset: Preset | undefined;
}

interface FeedForm {
  control: FeedControl;
  choices: PropertyChoices;
  test: FormTest;
  hasChanges: boolean;
  isBusy: boolean;
  runTest(): void;
  save(): void;
  start(): void;
}

export function useFeedForm(dataClass: ClassData, onInvalid: (part: FormPart) => void): FeedForm {
  const { t } = useTranslation();
  const saved = feedDraftOf(dataClass.feed);
  const { control, handleSubmit, trigger, setError, getValues, setValue, subscribe, formState } = useForm({
    resolver: zodResolver(feedFormSchema),
    values: saved,
    resetOptions: { keepDirtyValues: true },
  });
  const draft = useFormDraft(`/class/${dataClass.id}/feed`, dataClass.id, keptFeedFormSchema);
  useRestoredSettings(draft.restored, dataClass.feed, { getValues, setValue });

  const [url, format] = useWatch({ control, name: ['url', 'format'] });
  const test = useFeedTest(dataClass, url.trim(), format);
  const { reading, session } = test;
  const [spareId] = useState(() => draft.restored?.spareId ?? createShortId());
  const choices = propertyChoices(dataClass, reading, { id: spareId, name: t('feed.options.fetchTimeName') });

  const takesShapeOfReply = dataClass.properties.length === 0;
  const preset = takesShapeOfReply && reading ? presetFor(reading, choices) : undefined;
  const [presetOption, presetId] = [preset?.option, preset?.property.id];
  useEffect(() => {
    if (!presetOption || !presetId) return;
    setValue(presetOption, presetId);
    return () => setValue(presetOption, null);
  }, [presetOption, presetId, setValue]);
  const isPresetOn = useWatch({ control, name: PROPERTY_OPTIONS }).some((id) => id === presetId);

  const hasMapped = session.choices.columns.size > 0 || Object.values(session.choices.layout).some(Boolean);
  const hasChanges =
    Object.keys(formState.dirtyFields).length > 0 || hasMapped || draft.restored !== undefined;
  const finish = useKeptForm({
    draft,
    subscribe,
    hasChanges,
    readDraft() {
      // A preset comes with a reply, which is not kept.
      const withoutPreset = isPresetOn && presetOption ? { [presetOption]: null } : {};
      return { content: { opened: saved, edited: { ...getValues(), ...withoutPreset }, spareId } };
    },
  });
  const saving = useFeedSaving(dataClass);

  function submit(action: (submission: FeedSubmission) => Promise<void>): void {
    void handleSubmit(
      async (settings) => {
        const propertyFor = (option: keyof PropertyChoices): TargetProperty | undefined =>
          choices[option].find(({ id }) => id === settings[option]);
        // A property that was chosen may since have been deleted, or mapped otherwise.
        const stale = PROPERTY_OPTIONS.find((option) => settings[option] !== null && !propertyFor(option));
        const unfit = stale ?? (reading && lacksOrder(settings, reading) ? 'newestRows' : undefined);
        if (!unfit) return action({ settings, reading, fetchTime: propertyFor('fetchTimePropertyId') });
        setError(unfit, { type: 'unfit' });
        onInvalid('run');
      },
      (errors) => onInvalid(errors.url || errors.intervalSec ? 'source' : 'run'),
    )();
  }

  async function runTest(): Promise<void> {
    if (!(await trigger('url', { shouldFocus: true }))) return onInvalid('source');
    Keyboard.dismiss();
    test.run();
  }

  async function saveAndLeave(submission: FeedSubmission): Promise<void> {
    if (!(await saving.save(submission))) return;
    await finish();
    goBack(`/class/${dataClass.id}`);
  }

  async function start(submission: FeedSubmission): Promise<void> {
    if (await saving.start(submission)) await finish();
  }

  return {
    control,
    choices,
    test: { ...test, preset: isPresetOn ? preset : undefined },
    hasChanges,
    isBusy: formState.isSubmitting || session.isReading,
    runTest: () => void runTest(),
    save: () => submit(saveAndLeave),
    // Without properties every run would fail, so the reply is shown first.
    start: () => (takesShapeOfReply && !reading ? void runTest() : submit(start)),
  };
}
