import { isComparable, rulesOf, type Property, type ViewSetting } from '@rowlark/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { Card, RadioChips, Select } from '../../../components/ui';
import { answerMeasureLabel } from '../../../services/answers';
import { wordedFor } from '../../../services/views';
import { isSameSubject, likeliestProperty, measuresOf, totalsOf, type Subject } from '../answerDraft';

interface Props {
  view: ViewSetting;
  properties: readonly Property[];
  subject: Subject;
  onChange(subject: Subject): void;
}

/** One of the view's totals, any other total, or a property's latest value. */
export function SubjectChoice({ view, properties, subject, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [wantsOther, setWantsOther] = useState(false);
  const totals = totalsOf(view, properties);
  const isLatest = subject.measure === 'latest';
  const listed = wantsOther ? undefined : totals.find((total) => isSameSubject(total, subject));
  const property = subject.property ?? likeliestProperty(view, properties);

  function choose({ measure, property: chosen }: Subject, isOther = false): void {
    setWantsOther(isOther);
    onChange({ measure, property: chosen });
  }

  function measureBy(wanted: Subject['measure'], chosen: Property): void {
    const measure = measuresOf(chosen).includes(wanted) ? wanted : 'count';
    choose({ measure, property: chosen }, measure !== 'latest');
  }

  return (
    <Card>
      <View role="radiogroup" aria-label={t('answers.subject')}>
        {totals.map((total, at) => (
          <ChoiceRow
            key={at}
            role="radio"
            title={
              total.property ? answerMeasureLabel(total.measure, total.property, t) : t('answers.objectCount')
            }
            isChosen={total === listed}
            onPress={() => choose(total)}
          />
        ))}
        {property ? (
          <>
            <ChoiceRow
              role="radio"
              title={t('answers.otherTotal')}
              isChosen={!listed && !isLatest}
              onPress={() => measureBy('sum', property)}
            />
            <ChoiceRow
              role="radio"
              title={t('answers.latest')}
              isChosen={isLatest}
              onPress={() => measureBy('latest', property)}
            />
          </>
        ) : null}
      </View>
      {property && !listed ? (
        <>
          <Select
            label={t('answers.property')}
            choices={properties.filter(isComparable).map((one) => ({ value: one.id, label: one.name }))}
            value={property.id}
            onChange={(id) => measureBy(subject.measure, properties.find((one) => one.id === id) ?? property)}
          />
          {isLatest ? null : (
            <RadioChips
              label={t('viewSettings.aggregation.title')}
              choices={rulesOf(property).aggregations.map((value) => ({
                value,
                label: t(`viewSettings.aggregation.${value}`, { ...wordedFor(property) }),
              }))}
              value={subject.measure}
              onChange={(measure) => measureBy(measure, property)}
            />
          )}
        </>
      ) : null}
    </Card>
  );
}
