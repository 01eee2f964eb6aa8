import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TopBar, withRouteClass } from '../../components/layout';
import { Select } from '../../components/ui';
import { useSnapshot } from '../../context/account';
import type { SheetChoice } from '../../services/importing';
import type { ClassData } from '../../services/store/snapshot';
import { ReviewStep } from './components/ReviewStep';
import { SheetsStep } from './components/SheetsStep';
import { SourceStep, type ChosenSource } from './components/SourceStep';
import { SummaryStep } from './components/SummaryStep';
import { useImporter } from './useImporter';

interface Props {
  /** Without one, the import makes a new class. */
  dataClass?: ClassData;
  /** Goes straight to the preview. */
  opened?: ChosenSource;
  destinationChoice?: ReactNode;
}

export function ImportScreen({ dataClass, opened, destinationChoice }: Props): ReactNode {
  const { t } = useTranslation();
  const importer = useImporter();
  const [source, setSource] = useState(opened);
  const [previous, setPrevious] = useState<ChosenSource>();
  /** Set while a class is to be made of each. */
  const [sheets, setSheets] = useState<SheetChoice[]>();

  function cancel(): void {
    setPrevious(source);
    setSource(undefined);
    setSheets(undefined);
  }

  const asNew = t(sheets ? 'importing.asNewClasses' : 'importing.asNewClass');
  const header = (
    <TopBar
      title={t('importing.title')}
      subtitle={dataClass ? t('importing.into', { name: dataClass.name }) : asNew}
      parent={dataClass && `/class/${dataClass.id}`}
    />
  );
  if (importer.records)
    return (
      <SummaryStep header={header} records={importer.records} importer={importer} isNewClass={!dataClass} />
    );
  if (!source) return <SourceStep header={header} previous={previous} onChoose={setSource} />;
  const step = { header, source, importer, onCancel: cancel };
  if (sheets) return <SheetsStep {...step} sheets={sheets} onOneSheet={() => setSheets(undefined)} />;
  return (
    <ReviewStep
      {...step}
      key={dataClass?.id}
      dataClass={dataClass}
      destinationChoice={destinationChoice}
      onEachSheet={setSheets}
    />
  );
}

export const ClassImportScreen = withRouteClass(ImportScreen);

/** For a file that another app handed over. Its class is chosen in the preview. */
export function OpenedFileImport({ file }: { file: ChosenSource }): ReactNode {
  const { t } = useTranslation();
  const classes = useSnapshot((snapshot) => snapshot.classes);
  const [classId, setClassId] = useState<string>();
  const dataClass = classes.find(({ id }) => id === classId);
  const choice = classes.length > 0 && (
    <Select<string | undefined>
      label={t('importing.opened.destination')}
      choices={[
        { value: undefined, label: t('importing.opened.newClass') },
        ...classes.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={dataClass?.id}
      onChange={setClassId}
    />
  );
  return <ImportScreen dataClass={dataClass} opened={file} destinationChoice={choice} />;
}
