import { useWindowDimensions } from 'react-native';

const LEAST_WIDTH_FOR_COLUMNS = 290;

/** True when the text is so large for the screen that what shares a line has to be stacked. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < LEAST_WIDTH_FOR_COLUMNS;
}
