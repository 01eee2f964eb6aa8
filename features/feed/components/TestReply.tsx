import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { ImportPreview } from '../../../components/importing';
import { Notice, SectionTitle } from '../../../components/ui';
import { describeFeedFailure } from '../../../services/feeds';
import { newPropertiesOf } from '../../../services/importing';
import type { FormTest } from '../useFeedForm';

interface Props {
  test: FormTest;
  /** Called with its place on the screen as it grows, until the reply has been read. */
  onAppear(top: number): void;
}

export function TestReply({ test: { reply, session, reading, preset }, onAppear }: Props): ReactNode {
  const { t } = useTranslation();
  const hasAppeared = useRef(false);
  const newCount = reading ? newPropertiesOf(reading).length : 0;

  function noteLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (!hasAppeared.current) onAppear(nativeEvent.layout.y);
    hasAppeared.current ||= !session.isReading;
  }

  return (
    <View style={styles.part} onLayout={noteLayout}>
      <SectionTitle title={t('feed.reply.title')} />
      {reply?.failure ? (
        <Notice kind="error" message={describeFeedFailure(reply.failure, t)} />
      ) : (
        <ImportPreview session={session} name={t('feed.reply.name')} hidesFormat>
          {newCount > 0 ? <Notice message={t('feed.reply.newProperties', { count: newCount })} /> : null}
          {preset ? (
            <Notice message={t(`feed.reply.presets.${preset.option}`, { name: preset.property.name })} />
          ) : null}
        </ImportPreview>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ part: { gap: 12 } });
