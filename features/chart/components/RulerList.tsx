import { LIMITS, rulerSchema, type Ruler } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Field, IconButton, PillTabs, Text, TextField } from '../../../components/ui';
import { buildSeriesChart, plotOf, scaleOn, suggestRuler, turnRuler } from '../../../services/charts';
import type { ChartSettingsProps } from '../props';
import { RulerValueField } from './RulerValueField';

export function RulerList({ view, result, onChange }: ChartSettingsProps): ReactNode {
  const { t } = useTranslation();
  const { rulers } = view;
  const plot = plotOf(view, result.columns);
  const addRuler = (): void =>
    onChange({ rulers: [...rulers, suggestRuler('y', buildSeriesChart(view, result))] });

  function renderRuler(ruler: Ruler, index: number): ReactNode {
    const number = index + 1;
    const title = t('chart.settings.ruler', { number });
    const replace = (...next: Ruler[]): void =>
      onChange({ rulers: rulers.flatMap((other, i) => (i === index ? next : other)) });
    return (
      <Card key={`${number} of ${rulers.length}`} role="group" aria-label={title}>
        <View style={styles.heading}>
          <Text variant="strong">{title}</Text>
          <IconButton
            isBare
            icon="trash-outline"
            label={t('chart.settings.removeRuler', { number })}
            onPress={() => replace()}
          />
        </View>
        <PillTabs
          label={t('chart.settings.axis')}
          choices={rulerSchema.shape.axis.options.map((value) => ({
            value,
            label: t(`chart.settings.axes.${value}`),
          }))}
          value={ruler.axis}
          onChange={(axis) => replace(turnRuler(ruler, axis, buildSeriesChart(view, result)))}
        />
        <RulerValueField key={scaleOn(ruler.axis, plot)} ruler={ruler} plot={plot} onChange={replace} />
        <TextField
          label={t('chart.settings.rulerLabel')}
          placeholder={t('chart.settings.rulerLabelExample')}
          value={ruler.label}
          maxLength={LIMITS.rulerLabelLength}
          onChangeText={(label) => replace({ ...ruler, label })}
        />
      </Card>
    );
  }

  return (
    <>
      {rulers.map(renderRuler)}
      {rulers.length < LIMITS.rulersPerView ? (
        <Field hidesLabel label={t('chart.settings.addRuler')} hint={t('chart.settings.rulerHint')}>
          <Button look="tonal" icon="add" label={t('chart.settings.addRuler')} onPress={addRuler} />
        </Field>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -8,
    marginRight: -8,
  },
});
