import { rulesOf, type DataObject, type Property } from '@rowlark/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fieldKindOf } from '../../../components/fields';
import { IconButton } from '../../../components/ui';
import { useRowTranslation } from '../../../hooks/useRowTranslation';
import type { RowActions } from '../useRowActions';
import { Highlighted } from './Highlighted';

interface Props {
  object: DataObject;
  /** What the row is known by. */
  title: string;
  controlled: readonly { property: Property; highlight: string | undefined }[];
  /** A view's only number needs no name. A tick always has one, or it would seem to select its row. */
  showsNames: boolean;
  actions: RowActions;
  disabled: boolean;
}

/** What a row can do without opening its object. */
export function RowControls({ object, title, controlled, showsNames, actions, disabled }: Props): ReactNode {
  const { t } = useRowTranslation();
  const { changeValue, repeat } = actions;
  return (
    <View style={styles.controls}>
      {controlled.map(({ property, highlight }) => {
        const { Control } = fieldKindOf(property);
        if (!Control) return null;
        const label = t('classView.valueOfRow', { property: property.name, title });
        return (
          <Highlighted key={property.id} color={highlight}>
            <Control
              label={highlight ? t('classView.highlighted', { value: label }) : label}
              caption={showsNames || rulesOf(property).isCategory ? property.name : undefined}
              value={object.values[property.id] ?? null}
              disabled={disabled}
              onChange={(next) => changeValue(object, property, next)}
            />
          </Highlighted>
        );
      })}
      {repeat ? (
        <IconButton
          icon="repeat"
          label={t('classView.repeat', { title })}
          disabled={disabled}
          onPress={() => repeat(object)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    paddingVertical: 6,
    paddingRight: 8,
  },
});
