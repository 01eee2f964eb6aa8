import { optionsOf } from '@rowlark/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { optionColorOf } from '../../../../services/views';
import { Button, ColorDot, Icon, Text, Touchable } from '../../../../components/ui';
import { themedStyles } from '../../../../hooks/themedStyles';
import { withOptions, type LabelCounts } from '../../../../services/classes';
import { cardSurface, CORNERS } from '../../../../theme';
import { moved } from '../../classForm';
import { useDragging, type Movable } from '../../useDragging';
import { DraggableRow } from '../DraggableRow';
import { OptionDialog } from './OptionDialog';
import type { SettingsProps } from './props';

const OPTIONS_AT_ONCE = 40;

interface Props extends Pick<SettingsProps, 'settings' | 'onChange'> {
  counts: LabelCounts;
}

export function OptionList({ settings, counts, onChange }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(OPTIONS_AT_ONCE);
  const [openLabel, setOpenLabel] = useState<string>();
  const options = useMemo(() => optionsOf(settings) ?? [], [settings]);
  const list = useMemo((): Movable => {
    const labels = options.map(({ label }) => label);
    return {
      ids: () => labels,
      move: (label, to) => onChange(withOptions(settings, moved(options, labels.indexOf(label), to))),
    };
  }, [onChange, options, settings]);
  const { dragging, dropEdgeOf } = useDragging(list);
  const open = options.find(({ label }) => label === openLabel);

  return (
    <View>
      {options.slice(0, shownCount).map(({ label }) => {
        const count = counts.get(label) ?? 0;
        return (
          <DraggableRow key={label} id={label} dragging={dragging} dropEdge={dropEdgeOf(label)}>
            <Touchable
              aria-label={`${label}, ${t('common.objectCount', { count })}`}
              onPress={() => setOpenLabel(label)}
              style={styles.option}
            >
              <ColorDot color={optionColorOf(settings, label)} />
              <Text numberOfLines={3} style={styles.label}>
                {label}
              </Text>
              {count > 0 ? (
                <Text variant="caption" tone="muted" isNumeric>
                  {t('classEditor.options.uses', { count })}
                </Text>
              ) : null}
              <Icon name="create-outline" size={16} tone="muted" />
            </Touchable>
          </DraggableRow>
        );
      })}
      {options.length > shownCount ? (
        <Button
          look="plain"
          label={t('classEditor.options.more', { count: options.length - shownCount })}
          onPress={() => setShownCount(Infinity)}
        />
      ) : null}
      {open ? (
        <OptionDialog
          option={open}
          count={counts.get(open.label) ?? 0}
          settings={settings}
          onChange={onChange}
          onClose={() => setOpenLabel(undefined)}
        />
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  option: {
    ...cardSurface(palette),
    borderRadius: CORNERS.row,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginRight: 12,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
  label: { flex: 1 },
}));
