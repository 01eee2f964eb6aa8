import { isMistake, type ValueType } from '@rowlark/core';
import { useDeferredValue, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, TopBar } from '../../components/layout';
import { Button, SectionTitle } from '../../components/ui';
import type { Workbench } from '../../services/formulas';
import { FormulaEditor, type FormulaEditorHandle } from './components/FormulaEditor';
import { OfferList } from './components/OfferList';
import { Preview } from './components/Preview';
import { useFormulaDraft } from './useFormulaDraft';

interface Props {
  title: string;
  workbench: Workbench;
  /** The last text given to `onType` before the app ended. */
  restored: string | undefined;
  onType(text: string): void;
  /** With the formula in its stored form. */
  onDone(result: ValueType & { formula: string }): void;
  onExit(): void;
  /** Tells whether leaving would lose anything. */
  ref: Ref<{ isChanged: boolean }>;
}

export function FormulaScreen({ title, workbench, restored, onType, onDone, onExit, ref }: Props): ReactNode {
  const { t } = useTranslation();
  const { text, offers, chosen, references, fillers, trial, isChanged, type, choose } = useFormulaDraft(
    workbench,
    restored,
    onType,
  );
  const previewed = useDeferredValue(trial);
  const editor = useRef<FormulaEditorHandle>(null);
  const [submitted, setSubmitted] = useState<string>();
  useImperativeHandle(ref, () => ({ isChanged }), [isChanged]);

  function finish(): void {
    if (!isMistake(trial)) return onDone({ ...trial.type, formula: trial.stored });
    setSubmitted(text);
    editor.current?.select(trial);
  }

  return (
    <Screen
      header={
        <TopBar
          exit="close"
          title={title}
          subtitle={t('formulas.subtitle', { name: workbench.dataClass.name })}
          onExit={onExit}
        />
      }
      footer={<Button label={t('common.done')} onPress={finish} />}
    >
      <OfferList workbench={workbench} offers={offers} chosen={chosen} fillers={fillers} onChoose={choose} />
      <SectionTitle title={t('formulas.formula')} />
      <FormulaEditor
        ref={editor}
        text={text}
        mistake={isMistake(trial) ? trial : undefined}
        isSubmitted={submitted === text}
        references={references}
        onChange={type}
      />
      {isMistake(previewed) ? null : <Preview trial={previewed} dataClass={workbench.dataClass} />}
    </Screen>
  );
}
