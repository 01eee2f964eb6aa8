import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Meter, Text } from '../../../components/ui';
import type { Job } from '../useJob';

// Cancel comes where the button that starts the job was, so a double tap would undo itself.
const DOUBLE_TAP_MS = 500;

interface Props {
  job: Job<unknown>;
  label: string;
}

function Progress({ job: { percent, cancel }, label }: Props): ReactNode {
  const { t } = useTranslation();
  // A phone that locks itself suspends the app, and the work with it.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const [canCancel, setCanCancel] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setCanCancel(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <>
      <View style={styles.line}>
        <Text variant="strong">{label}</Text>
        <Text tone="secondary" isNumeric>
          {t('backup.percent', { percent })}
        </Text>
      </View>
      <Meter label={label} fraction={percent / 100} />
      <Button look="plain" label={t('common.cancel')} disabled={!canCancel} onPress={cancel} />
    </>
  );
}

/** Shows its children, the buttons that start the job, unless the job is running. */
export function JobFooter({ children, ...props }: PropsWithChildren<Props>): ReactNode {
  return props.job.isRunning ? <Progress {...props} /> : children;
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', justifyContent: 'space-between' } });
