import {
  canBeTitle,
  isCalculated,
  isComparable,
  isDeepEqual,
  valueKindOf,
  type Property,
  type ValueKind,
} from '@rowlark/core';
import { useRef, useState, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Screen, TopBar } from '../../../components/layout';
import { Button, Card, Dialog, Overlay, SectionTitle, SwitchRow, Text } from '../../../components/ui';
import { countOf, type PropertySettings } from '../../../services/classes';
import { chooseKind } from '../chooseKind';
import type { ClassForm } from '../classForm';
import { KINDS } from '../kinds';
import type { PropertyRowActions } from '../usePropertyRows';
import { usePropertyContext } from '../usePropertyContext';
import { useValuePlan } from '../useValuePlan';
import { EndFormulaRow } from './EndFormulaRow';
import { FormulaPage } from './FormulaPage';
import { FormulaTile } from './FormulaSummary';
import { ChosenKind, KindTiles } from './KindTiles';
import { RetypeWarning } from './RetypeWarning';
import { DefaultSettings } from './settings/DefaultSettings';
import type { TypedSetting } from './settings/props';
import { UnitQuestionCard } from './settings/UnitQuestionCard';

interface Props {
  id: string;
  classId: string;
  control: Control<ClassForm>;
  saved: Property | undefined;
  /** The property that gives the class's objects their titles. */
  title: PropertySettings | undefined;
  /** Opens on the tiles, where a plain type is chosen with one tap. */
  startsWithTiles: boolean;
  /** Opens on the formula editor, with the text that it held when the app ended. */
  restoredFormula?: string;
  actions: PropertyRowActions;
}

/** What a property holds, and how it is entered. It writes to the class's form at once, so the draft has it too. */
export function PropertyScreen({
  id,
  classId,
  control,
  saved,
  title,
  startsWithTiles,
  restoredFormula,
  actions,
}: Props): ReactNode {
  const { t } = useTranslation();
  const settings = useWatch({ control, name: `rows.${id}.settings` });
  const name = useWatch({ control, name: `rows.${id}.name` }).trim();
  const className = useWatch({ control, name: 'name' }).trim() || t('classes.newClass');
  const context = usePropertyContext(name, saved, classId, className);
  const plan = useValuePlan(saved, settings, title);

  const [openedSettings] = useState(actions.allSettings);
  const [showsTiles, setShowsTiles] = useState(startsWithTiles);
  const [hasShownSettings, setShownSettings] = useState(!startsWithTiles);
  const [formulaEditor, setFormulaEditor] = useState<{ restored?: string } | undefined>(
    restoredFormula === undefined ? undefined : { restored: restoredFormula },
  );
  const [isLeaving, setLeaving] = useState(false);
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  const kindSetting = useRef<TypedSetting>(null);
  const defaultSetting = useRef<TypedSetting>(null);
  const formulaPage = useRef<{ isChanged: boolean }>(null);

  const hasFormula = isCalculated(settings);
  const kind = valueKindOf(settings);
  const { Settings } = KINDS[kind];
  const heading = name || t('classEditor.unnamedProperty');
  const isTitle = title?.id === id;
  const shared = { settings, context, plan, onChange: actions.change };

  function showSettings(): void {
    setShowsTiles(false);
    setShownSettings(true);
  }

  function choose(chosenKind: ValueKind): void {
    const chosen = chooseKind(settings, chosenKind, context);
    actions.change(chosen);
    const needsSettings = chosen.format || chosen.unitSize;
    if (!hasShownSettings && !needsSettings) return actions.close();
    showSettings();
    scroll.current?.scrollTo({ y: 0, animated: false });
  }

  function closeFormula(): void {
    actions.keepFormula(null);
    setFormulaEditor(undefined);
  }

  function takeFormula(calculated: Partial<PropertySettings>): void {
    actions.change({ id, type: settings.type, isTitle: settings.isTitle, ...calculated });
    closeFormula();
    showSettings();
  }

  function finish(): void {
    if ([kindSetting, defaultSetting].every(({ current }) => current?.settle() ?? true)) actions.close();
  }

  function leave(): void {
    if (formulaEditor) return formulaPage.current?.isChanged ? setLeaving(true) : closeFormula();
    kindSetting.current?.settle();
    if (isDeepEqual(actions.allSettings(), openedSettings)) actions.close();
    else setLeaving(true);
  }

  function discard(): void {
    setLeaving(false);
    if (formulaEditor) return closeFormula();
    // Making this property the title took that from another.
    openedSettings.filter((earlier) => earlier.id === id || earlier.isTitle).forEach(actions.change);
    actions.close();
  }

  const formulaTile = (
    <FormulaTile control={control} classId={classId} id={id} onPress={() => setFormulaEditor({})} />
  );

  return (
    <Overlay label={heading} onClose={leave}>
      {/* On Android an overlay lies outside the app's own root, and options are dragged. */}
      <GestureHandlerRootView>
        {formulaEditor ? (
          <FormulaPage
            ref={formulaPage}
            title={heading}
            control={control}
            classId={classId}
            settings={settings}
            restored={formulaEditor.restored}
            onType={(text) => actions.keepFormula({ id, text })}
            onDone={takeFormula}
            onExit={leave}
          />
        ) : (
          <Screen
            scrollRef={scroll}
            header={
              <TopBar
                wraps
                exit="close"
                title={heading}
                subtitle={t('classEditor.propertyOf', { name: className })}
                onExit={leave}
              />
            }
            footer={<Button label={t('common.done')} onPress={finish} />}
          >
            {hasFormula ? (
              <>
                {formulaTile}
                <SectionTitle title={t('formulas.shownAs')} />
              </>
            ) : null}
            {showsTiles ? (
              <KindTiles kind={kind} context={context} onlyBasic={hasFormula} onChoose={choose} />
            ) : (
              <ChosenKind kind={kind} onPress={() => setShowsTiles(true)} />
            )}
            {Settings ? <Settings {...shared} ref={kindSetting} /> : null}
            {hasFormula ? null : <UnitQuestionCard {...shared} />}
            {plan && countOf(plan.loss) > 0 ? <RetypeWarning loss={plan.loss} /> : null}
            {hasFormula ? null : formulaTile}

            <SectionTitle title={t('classEditor.sections.entry')} />
            <Card>
              {isComparable(settings) && !hasFormula ? (
                <DefaultSettings
                  // A typed default starts afresh with what the property holds.
                  key={JSON.stringify([settings.type, settings.format])}
                  {...shared}
                  siblings={openedSettings.map((sibling) => (sibling.id === id ? settings : sibling))}
                  ref={defaultSetting}
                />
              ) : null}
              {hasFormula ? (
                <EndFormulaRow
                  saved={saved}
                  formula={settings.formula}
                  onPress={() => actions.change({ ...settings, formula: null })}
                />
              ) : (
                <SwitchRow
                  label={t('classEditor.required')}
                  note={t('classEditor.requiredNote')}
                  value={Boolean(settings.required)}
                  onChange={(required) => actions.change({ ...settings, required })}
                />
              )}
              {canBeTitle(settings) ? (
                <SwitchRow
                  label={t('classEditor.useAsTitle')}
                  note={t(`classEditor.${isTitle && !settings.isTitle ? 'isUsualTitle' : 'titleNote'}`)}
                  value={Boolean(settings.isTitle)}
                  onChange={(isChosen) => actions.change({ ...settings, isTitle: isChosen })}
                />
              ) : null}
            </Card>
          </Screen>
        )}
      </GestureHandlerRootView>
      {/* The app's own question would open behind this overlay. */}
      {isLeaving ? (
        <Dialog
          title={t('common.discard.title')}
          cancelLabel={t('common.discard.cancel')}
          onDismiss={() => setLeaving(false)}
          actions={<Button look="danger" label={t('common.discard.confirm')} onPress={discard} />}
        >
          <Text tone="secondary">{t('classEditor.discardNote', { name: heading })}</Text>
        </Dialog>
      ) : null}
    </Overlay>
  );
}
