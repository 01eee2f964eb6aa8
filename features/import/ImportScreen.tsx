import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TopBar, withRouteClass } from '../../components/layout';
import type { ClassData } from '../../services/store/snapshot';
import { ReviewStep } from './components/ReviewStep';
import { SourceStep, type ChosenSource } from './components/SourceStep';
import { SummaryStep } from './components/SummaryStep';
import { useImporter } from './useImporter';

/** Without a class, the import makes a new one. */
export function ImportScreen({ dataClass }: { dataClass?: ClassData }): ReactNode {
  const { t } = useTranslation();
  const importer = useImporter();
  const [source, setSource] = useState<ChosenSource>();
  const [previous, setPrevious] = useState<ChosenSource>();

  function cancel(): void {
    setPrevious(source);
    setSource(undefined);
  }

  const header = (
    <TopBar
      title={t('importing.title')}
      subtitle={dataClass ? t('importing.into', { name: dataClass.name }) : t('importing.asNewClass')}
      parent={dataClass && `/class/${dataClass.id}`}
    />
  );
  if (importer.record)
    return (
      <SummaryStep header={header} record={importer.record} importer={importer} isNewClass={!dataClass} />
    );
  if (source)
    return (
      <ReviewStep
        header={header}
        source={source}
        dataClass={dataClass}
        importer={importer}
        onCancel={cancel}
      />
    );
  return <SourceStep header={header} previous={previous} onChoose={setSource} />;
}

export const ClassImportScreen = withRouteClass(ImportScreen);
