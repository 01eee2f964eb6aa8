import type { MediaKind } from '@rowlark/core';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../hooks/themedStyles';
import type { MediaOrigin } from '../../services/platform/pickMedia';
import { cardSurface, CORNERS } from '../../theme';
import { Button, Field, IconBadge, IconButton } from '../ui';
import { MediaPreview } from './MediaPreview';
import { useMediaPicker } from './useMediaPicker';

export const KIND_ICONS = { picture: 'image-outline', movie: 'videocam-outline' } as const;
const ORIGINS: Record<MediaKind, MediaOrigin[]> = { picture: ['library', 'camera'], movie: ['library'] };

export interface MediaFieldProps {
  kind: MediaKind;
  label: string;
  /** A media key. */
  value: string | null;
  onChange(key: string | null): void;
  /** A pick has started. It resolves after `onChange`, or with false if the file is refused. */
  onPicking(pick: Promise<boolean>): void;
  /** The app ended during a pick for this field, whose file the system may still hand over. */
  wasInterrupted?: boolean;
  /** The user has gone on to another field. */
  isIdle?: boolean;
  isReadOnly?: boolean;
  error?: string;
}

/** Unmounting it removes the picked files to which neither a save nor a form's draft refers. */
export function MediaField(props: MediaFieldProps): ReactNode {
  const { kind, label, value, onChange, onPicking, wasInterrupted, isIdle, isReadOnly, error } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const { pick, busyWith, problem, forgetProblem } = useMediaPicker(kind, value, onChange);
  const resumePick = useEffectEvent(() => onPicking(pick('interrupted')));
  useEffect(() => {
    if (wasInterrupted) resumePick();
  }, [wasInterrupted]);
  // The field kept what it had, so a refusal is no lasting error.
  const moveOn = useEffectEvent(forgetProblem);
  useEffect(() => {
    if (isIdle) moveOn();
  }, [isIdle]);

  function remove(): void {
    forgetProblem();
    onChange(null);
  }

  return (
    <Field label={label} error={problem ?? error}>
      <View style={[styles.box, !value && styles.empty]}>
        {value ? (
          <MediaPreview kind={kind} mediaKey={value} label={label} />
        ) : (
          <IconBadge icon={KIND_ICONS[kind]} size={56} />
        )}
        {isReadOnly ? null : (
          <View style={[styles.actions, value ? styles.footer : null]}>
            <View style={styles.origins}>
              {ORIGINS[kind].map((origin) => (
                <Button
                  key={origin}
                  look="tonal"
                  label={t(`media.${origin}`)}
                  accessibilityLabel={t(`media.actions.${origin}`, { label })}
                  isBusy={busyWith === origin}
                  onPress={() => onPicking(pick(origin))}
                />
              ))}
            </View>
            {value ? (
              <IconButton
                icon="trash-outline"
                tone="error"
                label={t('media.actions.remove', { label })}
                onPress={remove}
              />
            ) : null}
          </View>
        )}
      </View>
    </Field>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    ...cardSurface(palette),
    borderColor: palette.outline,
    borderRadius: CORNERS.row,
    overflow: 'hidden',
  },
  empty: { borderStyle: 'dashed', alignItems: 'center', padding: 20, gap: 12 },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  footer: { padding: 10, borderTopWidth: 1, borderTopColor: palette.hairline },
  origins: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
}));
