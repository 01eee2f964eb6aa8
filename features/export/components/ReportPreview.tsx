import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice, SectionTitle } from '../../../components/ui';
import { FixedAppearance } from '../../../context/appearance';
import { themedStyles } from '../../../hooks/themedStyles';
import type { Report } from '../../../services/report';
import { CORNERS } from '../../../theme';
import { FirstPage } from './FirstPage';

/** The first page, scaled to the screen's width. */
export const ReportPreview = memo(function ReportPreview({ report }: { report: Report }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const { paper, pages } = report;
  const bandCount = new Set(pages.map(({ band }) => band)).size;
  const isShortened = pages.some(({ lines }) => lines.some((line) => line.isShortened));
  return (
    <>
      <SectionTitle
        title={t('exporting.preview')}
        note={t('report.pages', { count: pages.length, paper: t(`report.papers.${paper.name}`) })}
      />
      <View
        accessible
        role="img"
        aria-label={t('report.firstPage')}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.frame, { aspectRatio: paper.width / paper.height }]}
      >
        {width > 0 ? (
          <View
            aria-hidden
            testID="report-page"
            style={[styles.page, { transform: [{ scale: width / paper.width }] }]}
          >
            <FixedAppearance scheme="light">
              <FirstPage report={report} />
            </FixedAppearance>
          </View>
        ) : null}
      </View>
      {bandCount > 1 ? <Notice message={t('report.bands', { count: bandCount })} /> : null}
      {isShortened ? <Notice message={t('report.shortened')} /> : null}
    </>
  );
});

const useStyles = themedStyles((palette) => ({
  frame: { borderRadius: CORNERS.input, borderWidth: 1, borderColor: palette.outline, overflow: 'hidden' },
  page: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
}));
