import type { Property, ViewSetting } from '@rowlark/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button, Dialog, Icon, ListRow, Text, Touchable } from '../../../components/ui';
import { themedStyles } from '../../../hooks/themedStyles';
import { changeTableColumn } from '../../../services/views';
import { SIZES } from '../../../theme';
import type { ChangeView } from '../useEditableView';

interface Props {
  hidden: readonly Property[];
  view: ViewSetting;
  changeView: ChangeView;
}

/** A button over the header's end, which brings hidden columns back. */
export function HiddenColumns({ hidden, view, changeView }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);

  function show(properties: readonly Property[]): void {
    const tableColumns = properties.reduce(
      (settings, { id }) => changeTableColumn({ ...view, tableColumns: settings }, id, { isHidden: false }),
      view.tableColumns,
    );
    changeView({ tableColumns });
  }

  return (
    <>
      <Touchable
        aria-label={t('table.hidden.button', { count: hidden.length })}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <Icon name="eye-off-outline" size={16} tone="onPrimaryTint" />
        <Text variant="small" tone="onPrimaryTint" allowFontScaling={false}>
          {hidden.length}
        </Text>
      </Touchable>
      {isOpen ? (
        <Dialog
          title={t('table.hidden.title')}
          cancelLabel={t('common.close')}
          onDismiss={() => setOpen(false)}
          actions={<Button look="plain" label={t('table.hidden.showAll')} onPress={() => show(hidden)} />}
        >
          <ScrollView>
            {hidden.map((property) => (
              <ListRow
                key={property.id}
                title={property.name}
                trailing={
                  <Button
                    look="plain"
                    label={t('table.hidden.show')}
                    accessibilityLabel={t('table.hidden.showOne', { property: property.name })}
                    onPress={() => show([property])}
                  />
                }
              />
            ))}
          </ScrollView>
        </Dialog>
      ) : null}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    position: 'absolute',
    top: 0,
    bottom: 1,
    right: 0,
    width: SIZES.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderLeftColor: palette.outline,
    backgroundColor: palette.primaryTint,
    outlineOffset: -2,
  },
}));
