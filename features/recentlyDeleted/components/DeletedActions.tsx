import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, IconButton, Text } from '../../../components/ui';
import { useSnapshot } from '../../../context/account';
import { usePalette } from '../../../context/appearance';
import { useFeedback } from '../../../context/feedback';
import { useSave } from '../../../context/save';
import { useSoleMutation } from '../../../context/soleMutation';
import { useDialect } from '../../../hooks/useDialect';
import { useShareFile } from '../../../hooks/useShareFile';
import { csvFile, fullSheet } from '../../../services/exporting';
import type { OutgoingFile } from '../../../services/files/files';
import { entriesOfFiles, zipFile } from '../../../services/zip/writeZip';
import { changeTo, describeDeletions, type Deletion } from '../deletedModel';

interface Props {
  chosen: readonly Deletion[];
  onDone(): void;
}

export function DeletedActions({ chosen, onDone }: Props): ReactNode {
  const save = useSave();
  const assets = useSnapshot((snapshot) => snapshot.assets);
  const [dialect] = useDialect();
  const { share, isSharing } = useShareFile();
  const { confirm, toast } = useFeedback();
  const { t } = useTranslation();
  const { primary } = usePalette();
  const what = describeDeletions(chosen, t);

  const { mutate, isPending, variables } = useSoleMutation({
    async mutationFn(presence: 'live' | 'erased') {
      const result = await save(changeTo(presence, chosen));
      if (!result) return;
      onDone();
      // At the cap, the paywall says how many fitted.
      if (result.skipped === 0) toast({ message: t(`recentlyDeleted.done.${presence}`, { what }) });
    },
  });

  async function askToErase(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('recentlyDeleted.erase.title', { what }),
      message: t('recentlyDeleted.erase.message'),
      confirmLabel: t('recentlyDeleted.erase.action'),
    });
    if (isConfirmed) mutate('erased');
  }

  function makeFile(): OutgoingFile {
    const files = chosen.map(({ dataClass: { name: className, properties }, objects }) => {
      const sheet = fullSheet(properties, objects, (key) => assets.get(key)?.sourceUrl);
      return csvFile(t('recentlyDeleted.fileTitle', { className }), sheet, dialect);
    });
    const [only] = files;
    return only && files.length === 1 ? only : zipFile(t('recentlyDeleted.title'), entriesOfFiles(files));
  }

  if (isPending) {
    return (
      <View style={[styles.row, styles.working]}>
        <ActivityIndicator aria-hidden color={primary} />
        <Text tone="secondary">{t(`recentlyDeleted.working.${variables}`)}</Text>
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="trash-outline"
        tone="error"
        label={t('recentlyDeleted.erase.action')}
        onPress={askToErase}
      />
      <Button
        look="tonal"
        label={t('recentlyDeleted.export')}
        isBusy={isSharing}
        onPress={() => share(makeFile)}
        style={styles.wide}
      />
      <Button label={t('recentlyDeleted.restore')} onPress={() => mutate('live')} style={styles.wide} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  working: { minHeight: 48, alignContent: 'center', justifyContent: 'center' },
  wide: { flexGrow: 1 },
});
