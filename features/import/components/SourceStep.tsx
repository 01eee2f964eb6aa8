import { LIMITS } from '@rowlark/core';
import { getStringAsync } from 'expo-clipboard';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Screen } from '../../../components/layout';
import { Button, IconBadge, Notice, SectionTitle, Text, TextField, Touchable } from '../../../components/ui';
import { themedStyles } from '../../../hooks/themedStyles';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { describeMessage, TOO_LARGE, type ImportSource } from '../../../services/importing';
import { openFileBytes } from '../../../services/platform/fileBytes';
import { watchIncoming } from '../../../services/platform/incoming';
import { pickFile, type PickedFile } from '../../../services/platform/pickFile';
import { cardSurface } from '../../../theme';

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
  const styles = useStyles();
  const { t } = useTranslation();
  const [text, setText] = useState(
    typeof previous?.content === 'string' && previous.content.length <= LONGEST_FIELD_TEXT
      ? previous.content
      : '',
  );
  const [fileError, setFileError] = useState<string>();
  const [pasteError, setPasteError] = useState<string>();
  useLeaveGuard(text !== '');

  const openFile = useCallback(
    async (picking: PickedFile | Promise<PickedFile | undefined>) => {
      try {
        const picked = await picking;
        if (!picked) return;
        const file = openFileBytes(picked);
        if (file.size > LIMITS.importBytes) setFileError(describeMessage(TOO_LARGE, t));
        else onChoose({ fileName: picked.name, content: await file.read(0, file.size) });
      } catch {
        setFileError(t('importing.source.cannotOpen'));
      }
    },
    [onChoose, t],
  );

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
      <Touchable
        aria-label={t('importing.source.chooseFile')}
        onPress={() => openFile(pickFile())}
        style={styles.picker}
      >
        <IconBadge icon="cloud-upload-outline" size={72} />
        <Text variant="headline" style={styles.title}>
          {t('importing.source.chooseFile')}
        </Text>
        <Text variant="caption" tone="secondary" style={styles.hint}>
          {t(Platform.OS === 'web' ? 'importing.source.dropHint' : 'importing.source.fileHint')}
        </Text>
      </Touchable>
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

const useStyles = themedStyles((palette) => ({
  picker: {
    ...cardSurface(palette),
    borderStyle: 'dashed',
    borderWidth: 1.5,
    borderColor: `${palette.primary}66`,
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 24,
    paddingVertical: 28,
  },
  title: { marginTop: 8 },
  hint: { textAlign: 'center' },
  text: { maxHeight: 220 },
}));
