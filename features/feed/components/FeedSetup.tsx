import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { ButtonRow } from '../../../components/ButtonRow';
import { Screen } from '../../../components/layout';
import { PlanNeededNotice } from '../../../components/PlanNeededNotice';
import { Button, Notice } from '../../../components/ui';
import { useSnapshot } from '../../../context/account';
import type { FeedStatus } from '../../../services/feeds';
import type { ClassData } from '../../../services/store/snapshot';
import { SIZES } from '../../../theme';
import { useFeedForm } from '../useFeedForm';
import { CapForecast } from './CapForecast';
import { FeedTopBar } from './FeedTopBar';
import { RunFields } from './RunFields';
import { ScreenOnCard } from './ScreenOnCard';
import { SourceFields } from './SourceFields';
import { StatusCard } from './StatusCard';
import { TestReply } from './TestReply';

/** The screen of a feed that is not running. */
export function FeedSetup({ dataClass, status }: { dataClass: ClassData; status: FeedStatus }): ReactNode {
  const { feed, objects, properties } = dataClass;
  const canWrite = useSnapshot((snapshot) => snapshot.canWrite);
  const { t } = useTranslation();
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const partTops = useRef({ source: 0, run: 0 });
  const animated = !useReducedMotion();
  const scrollTo = (top: number): void => scroller.current?.scrollTo({ y: top - SIZES.margin, animated });
  const form = useFeedForm(dataClass, (part) => scrollTo(partTops.current[part]));
  const { control, test, isBusy } = form;

  const saveButton = <Button look="tonal" label={t('common.save')} isBusy={isBusy} onPress={form.save} />;
  const footer = (
    <>
      {canWrite ? (
        <CapForecast
          control={control}
          dataClass={dataClass}
          rowsPerReply={(test.reading ?? status.last)?.rowCount}
        />
      ) : (
        <PlanNeededNotice />
      )}
      <ButtonRow>
        <Button look="tonal" label={t('feed.test')} isBusy={test.isFetching} onPress={form.runTest} />
        <Button icon="play-outline" label={t('feed.start')} isBusy={isBusy} onPress={form.start} />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      header={
        <FeedTopBar dataClass={dataClass} actions={form.hasChanges || test.reading ? saveButton : null} />
      }
      footer={footer}
      scrollRef={scroller}
    >
      {feed ? (
        <StatusCard feed={feed} objects={objects} status={status} />
      ) : (
        <Notice icon="pulse-outline" title={t('feed.intro.title')} message={t('feed.intro.message')} />
      )}
      <View
        style={styles.part}
        onLayout={({ nativeEvent }) => (partTops.current.source = nativeEvent.layout.y)}
      >
        <SourceFields control={control} onTest={form.runTest} />
      </View>
      <View style={styles.part} onLayout={({ nativeEvent }) => (partTops.current.run = nativeEvent.layout.y)}>
        <RunFields control={control} choices={form.choices} properties={properties} />
      </View>
      <ScreenOnCard />
      {test.reply ? <TestReply test={test} onAppear={scrollTo} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({ part: { gap: 12 } });
