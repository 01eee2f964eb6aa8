import { useIsFocused } from 'expo-router';
import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Modal, Platform } from 'react-native';

interface Props {
  label: string;
  /** Called by Android's Back and the Escape key. */
  onClose(): void;
}

/** Sets how many overlays lie over the enclosing one. */
const CoverCount = createContext<Dispatch<SetStateAction<number>> | undefined>(undefined);

/** A clear layer over the whole screen while it is mounted, which keeps focus and screen readers inside. */
export function Overlay({ label, onClose, children }: PropsWithChildren<Props>): ReactNode {
  const [coverCount, setCoverCount] = useState(0);
  // It would cover a screen that opens over its own, such as the paywall.
  const isInFront = useIsFocused();
  const setCountBelow = useContext(CoverCount);
  useLayoutEffect(() => {
    setCountBelow?.((count) => count + 1);
    return () => setCountBelow?.((count) => count - 1);
  }, [setCountBelow]);

  return (
    <Modal
      visible={isInFront}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      // In a browser a covered one loses its role, and would stay in a screen reader's reach as a second modal.
      // On a phone the upper one is its child, and must not be hidden with it.
      aria-hidden={Platform.OS === 'web' && coverCount > 0}
      onRequestClose={onClose}
    >
      <CoverCount value={setCoverCount}>{children}</CoverCount>
    </Modal>
  );
}
