import { sumOf } from '@rowlark/core';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { MediaThumbnail } from '../../../components/media';
import { themedStyles } from '../../../hooks/themedStyles';
import { METRICS, type Page, type PlacedLine, type Report } from '../../../services/report';

const { margin, runningHead, title, intro, cell, picture, gap } = METRICS;

/** A likeness of the report's first page at its real size, in the system's font. */
export function FirstPage({ report }: { report: Report }): ReactNode {
  const styles = useStyles();
  const { paper, chart } = report;
  const { band, lines } = report.pages[0] as Page;

  function renderLine({ kind, cells, height }: PlacedLine, row: number): ReactNode {
    return (
      <View key={row} style={[styles.line, kind !== 'object' && styles[kind], { height }]}>
        {cells.map(({ text, note, color, isHighlighted, pictureKey, start, span, isNumeric }) => {
          const width = sumOf(band.slice(start, start + span), (column) => column.width);
          const look = [styles.text, isNumeric && styles.number];
          return (
            <View key={start} style={[styles.cell, { width }]}>
              {pictureKey ? (
                <MediaThumbnail kind="picture" mediaKey={pictureKey} label="" size={picture} />
              ) : (
                <Text
                  allowFontScaling={false}
                  style={[
                    look,
                    (isHighlighted || kind !== 'object') && styles.bold,
                    color ? { color } : null,
                  ]}
                >
                  {text}
                </Text>
              )}
              {note ? (
                <Text allowFontScaling={false} style={[look, styles.quiet]}>
                  {note}
                </Text>
              ) : null}
            </View>
          );
        })}
      </View>
    );
  }

  return (
    <View style={[styles.page, { width: paper.width, height: paper.height }]}>
      <Text allowFontScaling={false} style={[styles.text, styles.title, styles.bold]}>
        {report.title}
      </Text>
      <Text allowFontScaling={false} style={[styles.intro, styles.quiet]}>
        {[report.facts.join(' · '), report.filters].join('\n').trim()}
      </Text>
      {chart ? (
        <Image
          source={chart.uri}
          accessibilityLabel=""
          style={[styles.chart, { width: chart.width, height: chart.height }]}
        />
      ) : null}
      {lines.map(renderLine)}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { padding: margin, paddingTop: margin + runningHead, backgroundColor: palette.card },
  title: { fontSize: title.size, lineHeight: title.line },
  intro: { fontSize: intro.size, lineHeight: intro.line, marginBottom: gap },
  chart: { marginBottom: gap },
  line: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderBottomWidth: 0.5,
    borderBottomColor: palette.outline,
  },
  header: { backgroundColor: palette.tonal },
  group: { backgroundColor: palette.ground },
  total: { backgroundColor: palette.tonal },
  cell: { paddingHorizontal: cell.across, paddingTop: cell.down },
  text: { fontSize: cell.size, lineHeight: cell.line, color: palette.text, textAlign: 'left' },
  number: { textAlign: 'right' },
  bold: { fontWeight: 'bold' },
  quiet: { color: palette.secondary },
}));
