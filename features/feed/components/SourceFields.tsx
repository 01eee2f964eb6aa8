import { FEED_INTERVAL_SEC, feedSchema } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field, PillTabs, SectionTitle, TextField } from '../../../components/ui';
import { useIsCramped } from '../../../hooks/useIsCramped';
import { formatNamedIn, type FeedControl } from '../feedForm';
import { WholeNumberField } from './WholeNumberField';

export function SourceFields({ control, onTest }: { control: FeedControl; onTest(): void }): ReactNode {
  const {
    field: { value: url, onChange: setUrl, ref },
    fieldState,
  } = useController({ control, name: 'url' });
  const { field: format } = useController({ control, name: 'format' });
  const { t } = useTranslation();
  const share = useIsCramped() ? styles.whole : styles.half;

  function changeUrl(typed: string): void {
    const named = formatNamedIn(typed);
    if (named && named !== formatNamedIn(url)) format.onChange(named);
    setUrl(typed);
  }

  return (
    <>
      <SectionTitle title={t('feed.source.title')} />
      <TextField
        ref={ref}
        label={t('feed.source.url')}
        placeholder={t('feed.source.urlExample')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={url}
        onChangeText={changeUrl}
        onSubmitEditing={onTest}
        error={fieldState.error && t('feed.errors.url')}
      />
      <View style={styles.pair}>
        <WholeNumberField
          control={control}
          name="intervalSec"
          label={t('feed.source.interval')}
          range={FEED_INTERVAL_SEC}
          style={share}
        />
        <Field label={t('feed.source.format')} style={share}>
          <PillTabs
            label={t('feed.source.format')}
            choices={feedSchema.shape.format.options.map((value) => ({
              value,
              label: t(`feed.formats.${value}`),
            }))}
            value={format.value}
            onChange={format.onChange}
            style={styles.asTallAsInput}
          />
        </Field>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  whole: { width: '100%' },
  half: { flex: 1 },
  asTallAsInput: { minHeight: 48 },
});
