import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Text } from '../../../components/ui';
import { themedStyles } from '../../../hooks/themedStyles';
import { CORNERS } from '../../../theme';
import { PinButton } from '../../answers';
import type { LayoutProps } from '../layoutProps';
import { groupId } from '../listModel';
import { Aggregates } from './Aggregates';

export function TotalsLine({
  view,
  result,
  folds,
}: Pick<LayoutProps, 'view' | 'result' | 'folds'>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { total, groups, columns } = result;
  const isAllFolded = groups.every((group) => folds.ids.has(groupId(group)));
  return (
    <View style={styles.line}>
      <View accessible style={styles.texts}>
        <Text variant="label">
          {t('classView.total', {
            count: groups.length,
            objects: t('common.objectCount', { count: total.count }),
          })}
        </Text>
        <Aggregates summary={total} columns={columns} />
      </View>
      <PinButton view={view} />
      <IconButton
        isBare
        icon={isAllFolded ? 'chevron-expand-outline' : 'chevron-collapse-outline'}
        label={t(isAllFolded ? 'classView.unfoldAll' : 'classView.foldAll')}
        onPress={() => folds.toggle(groups)}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: CORNERS.row,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  texts: { flex: 1, paddingVertical: 8, gap: 1 },
}));
