import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { themedStyles } from '../../hooks/themedStyles';
import { cardSurface } from '../../theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[useStyles().card, style]} />;
}

const useStyles = themedStyles((palette) => ({ card: { ...cardSurface(palette), padding: 14, gap: 10 } }));
