import type { ViewSetting } from '@rowlark/core';
import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TopBar } from '../../../components/layout';
import { useFeedback } from '../../../context/feedback';
import type { ClassData } from '../../../services/store/snapshot';
import { ClassBrowser } from '../../classView';

/** A class that exists only in memory, and so do the changes to its views. Its children take the toolbar's place. */
export function ExampleClass({
  dataClass,
  children,
}: PropsWithChildren<{ dataClass: ClassData }>): ReactNode {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const [views, setViews] = useState(dataClass.views);
  const [viewIndex, setViewIndex] = useState(0);
  const explain = useCallback(() => toast({ message: t('templates.examples.readOnly') }), [t, toast]);

  function changeView(patch: Partial<ViewSetting>): void {
    setViews((before) => before.map((view) => (view.index === viewIndex ? { ...view, ...patch } : view)));
  }

  return (
    <ClassBrowser
      dataClass={dataClass}
      view={views[viewIndex] as ViewSetting}
      changeView={changeView}
      onChooseView={setViewIndex}
      routes={{ openObject: explain, addObject: explain, importObjects: explain, refuseChange: explain }}
      renderHeader={() => (
        <TopBar
          isContinued
          parent="/templates"
          title={dataClass.name}
          subtitle={t('templates.examples.count', { count: dataClass.objects.length })}
        />
      )}
      renderToolbar={() => children}
    />
  );
}
