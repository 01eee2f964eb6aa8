import type { MediaKind } from '@rowlark/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useFeedback } from '../../context/feedback';
import { useMediaFiles } from '../../context/media';
import { pickMedia, recoverPick, type MediaOrigin } from '../../services/platform/pickMedia';
import { describeFailure } from './describeFailure';

/** "interrupted" takes up a pick that was under way when the app ended. */
type PickSource = MediaOrigin | 'interrupted';

interface MediaPicker {
  /** Resolves with false if it ends in a `problem`. */
  pick(source: PickSource): Promise<boolean>;
  busyWith: PickSource | undefined;
  /** Why the last file was not taken. */
  problem: string | undefined;
  forgetProblem(): void;
}

/** Picked files that are neither saved nor in a form's draft are removed when the caller unmounts. */
export function useMediaPicker(
  kind: MediaKind,
  value: string | null,
  onPicked: (key: string) => void,
): MediaPicker {
  const media = useMediaFiles();
  const { ask } = useFeedback();
  const { t } = useTranslation();
  const [openedWith] = useState(value ?? undefined);
  const [pickedKeys] = useState(() => new Set<string>());
  useEffect(() => () => void media.discard(pickedKeys), [media, pickedKeys]);

  async function explainDenial(origin: MediaOrigin): Promise<void> {
    const question = t(`media.denied.${origin}`, { returnObjects: true });
    if (await ask({ ...question, answers: [{ label: t('media.denied.openSettings'), value: true }] }))
      await Linking.openSettings();
  }

  const picking = useMutation({
    async mutationFn(source: PickSource) {
      const picked = await (source === 'interrupted' ? recoverPick(kind) : pickMedia(kind, source));
      if (typeof picked === 'string') return picked === 'cancelled' ? undefined : picked;
      if ('denied' in picked) {
        await explainDenial(picked.denied);
        return undefined;
      }
      const key = await media.add(kind, picked, openedWith);
      pickedKeys.add(key);
      onPicked(key);
      return undefined;
    },
  });

  const failure = picking.isError ? 'notPicked' : picking.data;
  return {
    pick: (source) =>
      picking.mutateAsync(source).then(
        (refusal) => !refusal,
        () => false,
      ),
    busyWith: picking.isPending ? picking.variables : undefined,
    problem: failure && describeFailure(failure, kind, t),
    forgetProblem: () => failure && picking.reset(),
  };
}
