import { VIEW_INDEXES, viewSchema, type ViewSetting } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TopBar } from '../../../components/layout';
import { IconButton, PillTabs } from '../../../components/ui';
import type { ClassData } from '../../../services/store/snapshot';
import { matchLabel, viewLabel } from '../../../services/views';
import { SyncStatusButton } from '../../syncStatus';
import type { ChangeView } from '../useEditableView';
import type { Selection } from '../useSelection';
import { SearchField } from './SearchField';

const MODE_ICONS = { list: 'list-outline', chart: 'bar-chart-outline' } as const;
const NARROW_WIDTH = 375;

interface Props {
  dataClass: ClassData;
  view: ViewSetting;
  matchCount: number;
  search: string;
  selection: Selection;
  onSearch(text: string): void;
  onChooseView(index: number): void;
  onChangeView: ChangeView;
  onEditClass(): void;
}

export function ClassHeader({ dataClass, view, matchCount, search, selection, ...on }: Props): ReactNode {
  const { t } = useTranslation();
  const canSelect = selection.isAllowed && view.displayMode === 'list' && dataClass.objects.length > 0;
  const { width, fontScale } = useWindowDimensions();
  const isCrowded =
    width / fontScale < NARROW_WIDTH && (fontScale > 1 || dataClass.views.some(({ name }) => name));
  const tabs = VIEW_INDEXES.map((index) => {
    const name = [view, ...dataClass.views].find((known) => known.index === index)?.name ?? '';
    return { value: index, label: viewLabel({ index, name }, t) };
  });
  const modes = viewSchema.shape.displayMode.options.map((value) => ({
    value,
    label: t(`classView.display.${value}`),
    icon: isCrowded ? MODE_ICONS[value] : undefined,
  }));

  function changeMode(displayMode: ViewSetting['displayMode']): void {
    selection.end();
    on.onChangeView({ displayMode });
  }

  function chooseView(index: number): void {
    selection.end();
    on.onChooseView(index);
  }

  return (
    <TopBar
      title={dataClass.name}
      subtitle={matchLabel(matchCount, dataClass.objects.length, t)}
      actions={
        <>
          <SyncStatusButton />
          <IconButton icon="create-outline" label={t('classView.editClass')} onPress={on.onEditClass} />
        </>
      }
    >
      <View style={styles.controls}>
        <View style={styles.line}>
          <PillTabs
            role="tab"
            isDense
            label={t('classView.tabs')}
            choices={tabs}
            value={view.index}
            onChange={chooseView}
            style={styles.fill}
          />
          <PillTabs
            label={t('classView.display.label')}
            choices={modes}
            value={view.displayMode}
            onChange={changeMode}
          />
        </View>
        <View style={styles.line}>
          <SearchField value={search} onChange={on.onSearch} />
          {canSelect && !selection.isActive ? (
            <IconButton
              icon="checkmark-circle-outline"
              label={t('classView.selection.start')}
              onPress={() => selection.toggle([])}
            />
          ) : null}
        </View>
      </View>
    </TopBar>
  );
}

const styles = StyleSheet.create({
  // The two lines become one where there is room, as on a phone that is turned on its side.
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  line: { flexGrow: 1, flexShrink: 1, flexBasis: 300, flexDirection: 'row', gap: 8 },
  fill: { flex: 1 },
});
