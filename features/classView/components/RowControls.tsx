import { rulesOf, type DataObject, type Property } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fieldKindOf } from '../../../components/fields';
import { IconButton } from '../../../components/ui';
import type { RowActions } from '../useRowActions';

interface Props {
  object: DataObject;
  /** What the row is known by. */
  title: string;
  properties: readonly Property[];
  /** A view's only number needs no name. A tick always has one, or it would seem to select its row. */
  showsNames: boolean;
  actions: RowActions;
  disabled: boolean;
}

/** What a row can do without opening its object. */
export function RowControls({ object, title, properties, showsNames, actions, disabled }: Props): ReactNode {
  const { t } = useTranslation();
  const { changeValue, repeat } = actions;
  return (
    <View style={styles.controls}>
      {properties.map((property) => {
        const { Control } = fieldKindOf(property);
        return (
          Control && (
            <Control
              key={property.id}
              label={t('classView.valueOfRow', { property: property.name, title })}
              caption={showsNames || rulesOf(property).isCategory ? property.name : undefined}
              value={object.values[property.id] ?? null}
              disabled={disabled}
              onChange={(next) => changeValue(object, property, next)}
            />
          )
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
