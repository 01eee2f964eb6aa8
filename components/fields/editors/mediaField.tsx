import type { MediaKind } from '@rowlark/core';
import type { ComponentType } from 'react';
import { MediaField } from '../../media';
import type { EditorProps } from '../props';
import { FocusFrame } from './ChosenField';

/** The draft of a picture or movie is its key. */
export function mediaField(kind: MediaKind): ComponentType<EditorProps> {
  return function MediaDraftField({ media, isIdle, field }) {
    const { label, value, error, onChange, ref } = field;
    return (
      <FocusFrame ref={ref}>
        <MediaField
          onPicking={() => undefined}
          {...media}
          isIdle={isIdle}
          kind={kind}
          label={label}
          value={value || null}
          error={error}
          onChange={(key) => onChange(key ?? '')}
        />
      </FocusFrame>
    );
  };
}
