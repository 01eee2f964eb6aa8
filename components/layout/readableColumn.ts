import type { ViewStyle } from 'react-native';
import { SIZES } from '../../theme';

export const READABLE_COLUMN = {
  width: '100%',
  maxWidth: SIZES.readableWidth,
  alignSelf: 'center',
  paddingHorizontal: SIZES.margin,
} satisfies ViewStyle;
