import { useKeepAwake } from 'expo-keep-awake';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Meter, Text } from '../../../components/ui';
import type { Job } from '../useJob';

interface Props {
  job: Job<unknown>;
  label: string;
}

function Progress({ job: { percent, cancel }, label }: Props): ReactNode {
  const { t } = useTranslation();
  // A phone that locks itself suspends the app, and the work with it.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <>
      <View style={styles.line}>
        <Text variant="strong">{label}</Text>
        <Text tone="secondary" isNumeric>
          {t('backup.percent', { percent })}
        </Text>
      </View>
      <Meter label={label} fraction={percent / 100} />
      <Button look="plain" label={t('common.cancel')} onPress={cancel} />
    </>
  );
}

/** Shows its children, the buttons that start the job, unless the job is running. */
export function JobFooter({ children, ...props }: PropsWithChildren<Props>): ReactNode {
  return props.job.isRunning ? <Progress {...props} /> : children;
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', justifyContent: 'space-between' } });
