import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { PREVIEW_ROWS } from '../../../components/PreviewGrid';
import { Card, Text } from '../../../components/ui';
import { themedStyles } from '../../../hooks/themedStyles';
import { csvText, type Dialect } from '../../../services/exporting';
import type { PreparedSheet } from '../exportModel';
import { PreviewTitle } from './PreviewTitle';

// A phone cannot draw a line that is many screens wide.
const OVERLONG_LINE = /^(.{240}).+/gmu;

interface Props {
  sheet: PreparedSheet;
  dialect: Dialect;
}

export function CsvPreview({ sheet, dialect }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const text = useMemo(
    () =>
      csvText({ ...sheet, items: sheet.items.slice(0, PREVIEW_ROWS) }, dialect).replace(OVERLONG_LINE, '$1…'),
    [sheet, dialect],
  );
  return (
    <>
      <PreviewTitle sheet={sheet} />
      <Card style={styles.card}>
        <Text variant="label" tone="secondary" aria-live="polite" style={styles.scope}>
          {sheet.scope}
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
