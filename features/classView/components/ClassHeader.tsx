import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TopBar } from '../../../components/layout';
import { IconButton } from '../../../components/ui';
import type { ClassData } from '../../../services/store/snapshot';
import { matchLabel } from '../../../services/views';
import { openHistory } from '../../history';
import { SyncStatusButton } from '../../syncStatus';
import { SearchField } from './SearchField';

interface Props {
  dataClass: ClassData;
  matchCount: number;
  search: string;
  onSearch(text: string): void;
  /** The buttons beside the search field. */
  searchTools: ReactNode;
  onEditClass(): void;
  /** Left out while no selection can be started. */
  onSelect?(): void;
}

/** Its children go in the line above the search field. */
export function ClassHeader({
  dataClass,
  matchCount,
  search,
  onSearch,
  searchTools,
  onEditClass,
  onSelect,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const { t } = useTranslation();
  return (
    <TopBar
      title={dataClass.name}
      subtitle={matchLabel(matchCount, dataClass.objects.length, t)}
      actions={
        <>
          <SyncStatusButton />
          <IconButton icon="create-outline" label={t('classView.editClass')} onPress={onEditClass} />
        </>
      }
    >
      <View style={styles.controls}>
        <View style={styles.line}>{children}</View>
        <View style={styles.line}>
          <SearchField value={search} onChange={onSearch} />
          {searchTools}
          {onSelect ? (
            <IconButton
              icon="checkmark-circle-outline"
              label={t('classView.selection.start')}
              onPress={onSelect}
            />
          ) : null}
          <IconButton
            icon="time-outline"
            label={t('history.title')}
            onPress={() => openHistory({ classId: dataClass.id })}
          />
        </View>
      </View>
    </TopBar>
  );
}

const styles = StyleSheet.create({
  // The two lines become one where there is room, as on a phone that is turned on its side.
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  line: { flexGrow: 1, flexShrink: 1, flexBasis: 300, flexDirection: 'row', gap: 8 },
});
