import { isDeepEqual, LIMITS, type Property, type ViewSetting } from '@rowlark/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { SearchDialog } from '../../components/fields';
import { Sheet } from '../../components/layout';
import { Button, Card, Chip, ChipRow, Field } from '../../components/ui';
import type { ClassData } from '../../services/store/snapshot';
import { addFilter, kindLabel, matchLabel, type FilterPlace } from '../../services/views';
import { AddButton } from './components/AddButton';
import { FilterEditor } from './components/FilterEditor';
import { likelyOperator } from './offers';
import { useViewDraft } from './useViewDraft';

interface Props {
  dataClass: ClassData;
  view: ViewSetting;
  matchCount: number;
  /** The sheet opens on this condition alone. */
  place?: FilterPlace;
  onChange(patch: Partial<ViewSetting>): void;
  onClose(): void;
}

const MOST_PROPERTY_CHIPS = 20;

const nameOf = ({ name }: Property): string => name;

/** All of a view's conditions, those of its slots too. */
export function FiltersSheet({ dataClass, view, matchCount, place, onChange, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const draft = useViewDraft(dataClass, view, onChange);
  const { conditions } = draft;
  const { properties, objects } = dataClass;
  const [solePlace, setSolePlace] = useState(place);
  const [isChoosing, setChoosing] = useState(false);
  const sole = conditions.find((condition) => isDeepEqual(condition.place, solePlace));
  const hasRoom = (draft.view.filters?.length ?? 0) < LIMITS.filtersPerView;

  function add(property: Property): void {
    const op = likelyOperator(property, objects);
    draft.change(addFilter(draft.view, { propertyId: property.id, op, operand: '' }));
    setSolePlace(undefined);
  }

  function openChoice(): void {
    Keyboard.dismiss();
    setChoosing(true);
  }

  return (
    <Sheet title={t('filters.title')} subtitle={matchLabel(matchCount, objects.length, t)} onClose={onClose}>
      {(sole ? [sole] : conditions).map((condition, position) => (
        <Card key={position} style={styles.card}>
          <FilterEditor
            namesProperty
            draft={draft}
            condition={condition}
            number={position + 1}
            onMove={sole && setSolePlace}
          />
        </Card>
      ))}
      {conditions.length === 0 ? (
        <Field label={t('filters.filterBy')}>
          <ChipRow>
            {properties.slice(0, MOST_PROPERTY_CHIPS).map((property) => (
              <Chip key={property.id} label={property.name} onPress={() => add(property)} />
            ))}
          </ChipRow>
        </Field>
      ) : null}
      {hasRoom && (conditions.length > 0 || properties.length > MOST_PROPERTY_CHIPS) ? (
        <AddButton label={t('filters.add')} onPress={openChoice} />
      ) : null}
      {sole && conditions.length > 1 ? (
        <Button
          look="tonal"
          label={t('filters.showAll', { count: conditions.length })}
          onPress={() => setSolePlace(undefined)}
        />
      ) : null}
      {isChoosing ? (
        <SearchDialog
          title={t('filters.filterBy')}
          items={properties}
          textOf={nameOf}
          describe={(property) => ({
            title: property.name,
            note: kindLabel(property, t),
          })}
          onPick={add}
          onClose={() => setChoosing(false)}
        />
      ) : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: 6 } });
