import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Card, SectionTitle, Text } from '../../../components/ui';
import { themedStyles } from '../../../hooks/themedStyles';
import { csvText, type Dialect, type Sheet } from '../../../services/exporting';

const SHOWN_ROWS = 10;
// A phone cannot draw a line that is many screens wide.
const OVERLONG_LINE = /^(.{240}).+/gmu;

interface Props {
  sheet: Sheet;
  dialect: Dialect;
  /** What the file holds and leaves out. */
  scope: string;
}

export function CsvPreview({ sheet, dialect, scope }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const count = sheet.items.length;
  const text = useMemo(
    () =>
      csvText({ ...sheet, items: sheet.items.slice(0, SHOWN_ROWS) }, dialect).replace(OVERLONG_LINE, '$1…'),
    [sheet, dialect],
  );
  return (
    <>
      <SectionTitle
        title={t('exporting.preview')}
        note={count > SHOWN_ROWS ? t('exporting.firstRows', { shown: SHOWN_ROWS, count }) : undefined}
      />
      <Card style={styles.card}>
        <Text variant="label" tone="secondary" aria-live="polite" style={styles.scope}>
          {scope}
        </Text>
        <ScrollView horizontal role="region" aria-label={t('exporting.previewText')} tabIndex={0}>
          <Text variant="caption" style={styles.text}>
            {text}
          </Text>
        </ScrollView>
      </Card>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { padding: 0, gap: 0 },
  scope: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  text: { padding: 14, lineHeight: 21 },
}));
