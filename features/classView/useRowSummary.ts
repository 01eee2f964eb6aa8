import { PLAIN } from '@rowlark/core';
import { useFormatter } from '../../hooks/useFormatter';
import { useRowTranslation } from '../../hooks/useRowTranslation';
import { figureOf, highlightIn, spoken, type Column, type Figure, type Row } from '../../services/views';
import type { RowPlan } from './rowModel';

export interface RowFigure extends Figure {
  highlight?: string;
}

interface RowSummary {
  /** One for each column, undefined for a blank. */
  figures: (RowFigure | undefined)[];
  /** Stands in for a blank first value. */
  placeholder: string;
  /** What the row is known by. */
  title: string;
  /** For screen readers, which also hear what is highlighted. */
  label: string;
}

/** The values that a row or a tile writes out. */
export function useRowSummary(row: Row, written: readonly Column[], plan: RowPlan): RowSummary {
  const formatter = useFormatter();
  const { t } = useRowTranslation();
  const figures = written.map((column) => {
    const figure = figureOf(row, column);
    return figure && { ...figure, highlight: highlightIn(row, column.property, plan) };
  });
  const filled = figures.filter((figure) => figure !== undefined);
  const placeholder =
    filled.length > 0
      ? t('views.emptyGroup')
      : t('classView.addedOn', { date: formatter.value(PLAIN.date, row.object.createdAt) });
  const heard = filled.map((figure) =>
    figure.highlight ? t('classView.highlighted', { value: spoken(figure) }) : spoken(figure),
  );
  // The group's value is not written in the row, whose edge takes its highlight.
  const [grouping] = plan.columns;
  const isEdgeOnly = grouping && !written.some(({ property }) => property === grouping.property);
  if (isEdgeOnly && plan.highlightOf(row, grouping))
    heard.push(t('classView.highlighted', { value: grouping.property.name }));
  return {
    figures,
    placeholder,
    title: filled.map(spoken).join(', ') || placeholder,
    label: heard.join(', ') || placeholder,
  };
}
