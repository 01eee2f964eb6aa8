import { getStringAsync } from 'expo-clipboard';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '../../../components/layout';
import { Button, Notice, SectionTitle, TextField } from '../../../components/ui';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import type { ImportSource } from '../../../services/importing';
import { watchIncoming } from '../../../services/platform/incoming';
import { pickFile } from '../../../services/platform/pickFile';
import { useFileOpener } from '../useFileOpener';
import { FileCard } from './FileCard';

/** A text field grows sluggish with more, so longer text goes straight to the preview. */
const LONGEST_FIELD_TEXT = 50_000;

export interface ChosenSource {
  content: ImportSource;
  /** Pasted text has none. */
  fileName?: string;
}

interface Props {
  header: ReactNode;
  /** What was previewed last. Pasted text comes back, so that it can be corrected. */
  previous: ChosenSource | undefined;
  onChoose(source: ChosenSource): void;
}

export function SourceStep({ header, previous, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(
    typeof previous?.content === 'string' && previous.content.length <= LONGEST_FIELD_TEXT
      ? previous.content
      : '',
  );
  const { openFile, fileError } = useFileOpener(onChoose);
  const [pasteError, setPasteError] = useState<string>();
  useLeaveGuard(text !== '');

  useFocusEffect(
    useCallback(
      () =>
        watchIncoming({
          onFile: openFile,
          onText: (content) => onChoose({ content }),
          longestFieldText: LONGEST_FIELD_TEXT,
        }),
      [onChoose, openFile],
    ),
  );

  async function paste(): Promise<void> {
    const content = await getStringAsync().catch(() => '');
    if (content.trim() === '') setPasteError(t('importing.source.nothingToPaste'));
    else onChoose({ content });
  }

  function type(content: string): void {
    setPasteError(undefined);
    if (content.length > LONGEST_FIELD_TEXT) onChoose({ content });
    else setText(content);
  }

  const hasText = text.trim() !== '';
  return (
    <Screen
      header={header}
      footer={
        hasText && (
          <Button label={t('importing.source.preview')} onPress={() => onChoose({ content: text })} />
        )
      }
    >
      <FileCard onPress={() => openFile(pickFile())} />
      {fileError ? <Notice kind="error" message={fileError} /> : null}

      <SectionTitle title={t('importing.source.pasteTitle')} />
      <Button look="tonal" icon="clipboard-outline" label={t('importing.source.paste')} onPress={paste} />
      <TextField
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        label={t('importing.source.textLabel')}
        placeholder={t('importing.source.textExample')}
        hint={t('importing.source.textHint')}
        error={pasteError}
        value={text}
        onChangeText={type}
        contentStyle={styles.text}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { maxHeight: 220 } });
