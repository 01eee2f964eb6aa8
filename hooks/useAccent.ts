import { useAppearance } from '../context/appearance';
import { accentIn } from '../theme';

/** Turns a colour that the user chose into the one to draw in the current scheme. */
export function useAccent(): (stored: string) => string {
  const { scheme } = useAppearance();
  return (stored) => accentIn(scheme, stored);
}
