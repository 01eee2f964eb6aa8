import type { PropsWithChildren, ReactNode } from 'react';
import { Modal } from 'react-native';

interface Props {
  label: string;
  /** Called by Android's Back and the Escape key. */
  onClose(): void;
}

/** A clear layer over the whole screen while it is mounted, which keeps focus and screen readers inside. */
export function Overlay({ label, onClose, children }: PropsWithChildren<Props>): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
