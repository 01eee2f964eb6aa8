import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../../../components/ui';
import { useFeedback } from '../../../context/feedback';
import { useThumbnails } from '../../../context/media';
import { useShareFile } from '../../../hooks/useShareFile';
import { printToPdf } from '../../../services/platform/print';
import { pictureKeysOf, reportHtml, type Report } from '../../../services/report';
import { runInSlices } from '../../../services/async/steps';

/** The part of the progress bar that fetching pictures takes, in a report that has any. */
const PICTURES_SHARE = 0.9;

export function ReportAction({ report }: { report: Report | undefined }): ReactNode {
  const { t } = useTranslation();
  const { ask } = useFeedback();
  const { share, isSharing } = useShareFile();
  const gatherThumbnails = useThumbnails();
  const hasDialog = Platform.OS === 'web';

  const goesOnWithout = (count: number): Promise<boolean | undefined> =>
    ask({
      title: t('report.picturesMissing.title', { count }),
      message: t('report.picturesMissing.message'),
      answers: [{ label: t('report.picturesMissing.goOn'), value: true }],
    });

  function print(printed: Report): void {
    share(async (onProgress, signal) => {
      const keys = pictureKeysOf(printed);
      const start = keys.length > 0 ? PICTURES_SHARE : 0;
      const thumbnails = await gatherThumbnails(keys, (done) => onProgress(done * start), signal);
      const html = await runInSlices(reportHtml(printed, thumbnails, t), {
        signal,
        onProgress: (done) => onProgress(start + done * (1 - start)),
      });
      onProgress(1);
      const count = keys.length - thumbnails.size;
      if (count > 0 && !(await goesOnWithout(count))) return undefined;
      return printToPdf({ ...printed, html });
    });
  }

  return (
    <Button
      icon={hasDialog ? 'print-outline' : 'share-outline'}
      label={t(hasDialog ? 'report.print' : 'exporting.share')}
      disabled={!report}
      isBusy={isSharing}
      onPress={() => report && print(report)}
    />
  );
}
