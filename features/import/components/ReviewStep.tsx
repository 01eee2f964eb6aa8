import { createId, LIMITS, nameKey, uniqueName } from '@rowlark/core';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { ImportPreview, useImportSession } from '../../../components/importing';
import { Screen } from '../../../components/layout';
import { PlanNeededNotice } from '../../../components/PlanNeededNotice';
import { Button, Spinner, TextField } from '../../../components/ui';
import { useSnapshot } from '../../../context/account';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { nameError } from '../../../services/classes';
import {
  blankPropertyIdsOf,
  findImportProblem,
  NO_CHOICES,
  type SheetChoice,
} from '../../../services/importing';
import type { ClassData } from '../../../services/store/snapshot';
import { classNameFromFile, newTargetClass } from '../importChange';
import { drawUpLedger, type RowGroup } from '../ledger';
import { describeAction } from '../ledgerWording';
import type { Importer } from '../useImporter';
import { useReview } from '../useReview';
import { DoubtCard } from './DoubtCard';
import { KeyChoice } from './KeyChoice';
import { LedgerCard } from './LedgerCard';
import type { ChosenSource } from './SourceStep';

interface Props {
  header: ReactNode;
  source: ChosenSource;
  /** Undefined for a new class. */
  dataClass: ClassData | undefined;
  importer: Importer;
  /** For a file that was opened from outside, and so came without a class. */
  destinationChoice?: ReactNode;
  onEachSheet(sheets: SheetChoice[]): void;
  onCancel(): void;
}

function useSuggestedName({ fileName = '' }: ChosenSource): string {
  const { t } = useTranslation();
  const wanted = classNameFromFile(fileName) || t('importing.defaultClassName');
  return useSnapshot(({ classes }) =>
    uniqueName(wanted, new Set(classes.map(({ name }) => nameKey(name))), LIMITS.classNameLength),
  );
}

export function ReviewStep({
  header,
  source,
  dataClass,
  importer,
  destinationChoice,
  onEachSheet,
  onCancel,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [newClassId] = useState(createId);
  const session = useImportSession(source.content, {
    classId: dataClass?.id ?? newClassId,
    properties: dataClass?.properties ?? [],
    plans: dataClass?.importPlans,
    blankPropertyIds: useMemo(() => dataClass && blankPropertyIdsOf(dataClass), [dataClass]),
  });
  const reading = session.reading && !findImportProblem(session.reading) ? session.reading : undefined;
  const { review, isWorking, keyPropertyId, chooseKey, answer } = useReview(reading, dataClass);
  const isPasted = source.fileName === undefined;
  const hasAnswered = session.choices !== NO_CHOICES || Boolean(review?.answers.size);
  useLeaveGuard(isPasted || hasAnswered);

  const [name, setName] = useState(useSuggestedName(source));
  const nameField = useRef<TextInput>(null);
  const badName = nameError(t, name, LIMITS.classNameLength);

  const { previewRoom: room, isSaving } = importer;
  const ledger = useMemo(() => review && drawUpLedger(review, { room, isSaved: false }), [review, room]);
  const [openGroup, setOpenGroup] = useState<RowGroup>();

  function start(): void {
    if (badName) return nameField.current?.focus();
    if (!review || ledger?.unanswered.length) return setOpenGroup('doubtful');
    const into = dataClass ?? newTargetClass(newClassId, name);
    importer.advance([{ into, review, fileName: source.fileName, saves: [] }]);
  }

  const sheets = session.reading?.table.sheets ?? [];
  const eachSheet = !dataClass && sheets.length > 1 && (
    <Button
      look="tonal"
      icon="albums-outline"
      label={t('importing.sheets.offer')}
      onPress={() => onEachSheet(sheets)}
    />
  );

  const footer = ledger ? (
    <>
      <PlanNeededNotice />
      <Button
        label={describeAction(ledger, t)}
        // The counts are about to change.
        disabled={(session.isReading || isWorking) && !isSaving}
        isBusy={isSaving}
        onPress={start}
      />
    </>
  ) : (
    <Button look="tonal" label={t('common.cancel')} onPress={onCancel} />
  );

  return (
    <Screen header={header} footer={footer}>
      {destinationChoice}
      <ImportPreview
        hidesLists
        session={session}
        name={source.fileName ?? t('importing.source.pastedText')}
        belowSheet={eachSheet}
        onRemove={onCancel}
      >
        {reading && !review ? <Spinner message={t('importLedger.comparing')} /> : null}
        {review && ledger ? (
          <>
            <LedgerCard
              review={review}
              ledger={ledger}
              room={room}
              openGroup={openGroup}
              onOpen={setOpenGroup}
              session={session}
              onAnswer={answer}
            />
            <DoubtCard
              review={review}
              rows={ledger.groups.doubtful}
              onAnswer={answer}
              onReviewAll={() => setOpenGroup('doubtful')}
            />
          </>
        ) : null}
        {dataClass ? null : (
          <TextField
            ref={nameField}
            label={t('importing.className')}
            value={name}
            onChangeText={setName}
            error={badName}
          />
        )}
        {review && (dataClass?.objects.length || keyPropertyId) ? (
          <KeyChoice review={review} value={keyPropertyId} onChange={chooseKey} />
        ) : null}
      </ImportPreview>
    </Screen>
  );
}
