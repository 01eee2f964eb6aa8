import { useLocales } from 'expo-localization';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../context/account';
import { previewTemplate, TEMPLATE_NAMES, type TemplateName } from '../../services/templates';
import { ExampleClass } from './components/ExampleClass';
import { PreviewFooter } from './components/PreviewFooter';
import { useTemplateStart } from './useTemplateStart';

function TemplatePreview({ template }: { template: TemplateName }): ReactNode {
  const canWrite = useSnapshot((snapshot) => snapshot.canWrite);
  const { t } = useTranslation();
  const [{ regionCode }] = useLocales();
  const [classes] = useState(() => previewTemplate(template, { t, regionCode, now: Date.now() }));
  const [shown, setShown] = useState(classes[0]);
  const { start, isSaving, wasAsked } = useTemplateStart();
  // With a plan the examples would seem editable, and a template is started from the list.
  if (!shown || (canWrite && !wasAsked)) return <Redirect href="/templates" />;
  return (
    <ExampleClass key={shown.id} dataClass={shown}>
      <PreviewFooter
        classes={classes}
        shown={shown}
        isSaving={isSaving}
        onShow={setShown}
        onSave={() => start(template)}
      />
    </ExampleClass>
  );
}

/** A template with its examples, for an account without a plan. */
export function TemplatePreviewScreen(): ReactNode {
  const { name } = useLocalSearchParams();
  const template = TEMPLATE_NAMES.find((known) => known === name);
  return template ? <TemplatePreview key={template} template={template} /> : <Redirect href="/templates" />;
}
