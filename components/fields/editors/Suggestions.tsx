import type { DataObject, Property } from '@rowlark/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../ui';
import { createSuggester } from './suggest';

interface Props {
  objects: readonly DataObject[];
  property: Pick<Property, 'id' | 'calculation'>;
  typed: string;
  onPick(value: string): void;
}

function SuggestionChips({ objects, property, typed, onPick }: Props): ReactNode {
  const { t } = useTranslation();
  // Ranked once, so that a sync or a feed never moves a chip under the user's thumb.
  const [suggest] = useState(() => createSuggester(objects, property));
  const values = suggest(typed);
  if (values.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('fields.suggestions')}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.line}
      contentContainerStyle={styles.chips}
    >
      {values.map((value) => (
        <View key={value} style={styles.chip}>
          <Chip label={value} onPress={() => onPick(value)} />
        </View>
      ))}
    </ScrollView>
  );
}

/** One line of a string property's existing values that fit what has been typed. */
export function Suggestions(props: Props): ReactNode {
  return <SuggestionChips key={props.property.id} {...props} />;
}

const styles = StyleSheet.create({ line: { flexGrow: 0 }, chips: { gap: 6 }, chip: { maxWidth: 240 } });
