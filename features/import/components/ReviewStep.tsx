import { createId, LIMITS, nameKey, uniqueName, type DataObject } from '@rowlark/core';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { ImportPreview, useImportSession } from '../../../components/importing';
import { Screen } from '../../../components/layout';
import { Button, TextField } from '../../../components/ui';
import { useSnapshot } from '../../../context/account';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useSteps } from '../../../hooks/useSteps';
import { nameError } from '../../../services/classes';
import { blankPropertyIdsOf, findObstruction, matchRows, NO_CHOICES } from '../../../services/importing';
import type { ClassData } from '../../../services/store/snapshot';
import { classNameFromFile, type ImportOrder } from '../importChange';
import type { Importer } from '../useImporter';
import { ImportActions } from './ImportActions';
import { KeyChoice } from './KeyChoice';
import type { ChosenSource } from './SourceStep';

const NO_OBJECTS: DataObject[] = [];

interface Props {
  header: ReactNode;
  source: ChosenSource;
  /** Undefined for a new class. */
  dataClass: ClassData | undefined;
  importer: Importer;
  onCancel(): void;
}

function useSuggestedName({ fileName = '' }: ChosenSource): string {
  const { t } = useTranslation();
  const wanted = classNameFromFile(fileName) || t('importing.defaultClassName');
  return useSnapshot(({ classes }) =>
    uniqueName(wanted, new Set(classes.map(({ name }) => nameKey(name))), LIMITS.classNameLength),
  );
}

export function ReviewStep({ header, source, dataClass, importer, onCancel }: Props): ReactNode {
  const { t } = useTranslation();
  const session = useImportSession(source.content, {
    properties: dataClass?.properties ?? [],
    plans: dataClass?.importPlans,
    blankPropertyIds: useMemo(() => dataClass && blankPropertyIdsOf(dataClass), [dataClass]),
  });
  useLeaveGuard(session.choices !== NO_CHOICES || source.fileName === undefined);

  const [name, setName] = useState(useSuggestedName(source));
  const nameField = useRef<TextInput>(null);
  const badName = nameError(t, name, LIMITS.classNameLength);

  const reading = session.reading && !findObstruction(session.reading) ? session.reading : undefined;
  const [chosenKey = reading?.plan.keyPropertyId, setChosenKey] = useState<string | null>();
  const keyColumn = reading?.columns.find(({ property }) => property.id === chosenKey);
  const keyPropertyId = keyColumn?.property.id ?? null;
  const objects = dataClass?.objects ?? NO_OBJECTS;
  const matching = useSteps(
    useMemo(
      () => reading && (() => matchRows(reading, objects, keyPropertyId)),
      [reading, objects, keyPropertyId],
    ),
  );

  function start(match: ImportOrder['match']): void {
    if (badName) nameField.current?.focus();
    if (badName || !reading) return;
    const into = dataClass ?? {
      id: createId(),
      name,
      properties: [],
      views: [],
      objects: [],
      importPlans: [],
    };
    void importer.advance({ order: { into, reading, keyPropertyId, match }, saves: [] });
  }

  const footer =
    reading && matching.result ? (
      <ImportActions
        importer={importer}
        match={matching.result}
        hasKey={keyColumn !== undefined}
        isStale={session.isReading || matching.isWorking}
        onImport={start}
      />
    ) : (
      <Button look="tonal" label={t('common.cancel')} onPress={onCancel} />
    );

  return (
    <Screen header={header} footer={footer}>
      <ImportPreview
        session={session}
        name={source.fileName ?? t('importing.source.pastedText')}
        onRemove={onCancel}
      >
        {dataClass ? null : (
          <TextField
            ref={nameField}
            label={t('importing.className')}
            value={name}
            onChangeText={setName}
            error={badName}
          />
        )}
        {reading && (objects.length > 0 || keyColumn) ? (
          <KeyChoice columns={reading.columns} keyColumn={keyColumn} onChange={setChosenKey} />
        ) : null}
      </ImportPreview>
    </Screen>
  );
}
