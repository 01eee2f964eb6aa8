import { Children, Fragment, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Card } from '../../../components/ui';
import { themedStyles } from '../../../hooks/themedStyles';

/** A card with a hairline between its children. */
export function RuledCard({ children, ...props }: Omit<ViewProps, 'style'>): ReactNode {
  const styles = useStyles();
  return (
    <Card {...props} style={styles.card}>
      {Children.toArray(children).map((child, at) => (
        <Fragment key={at}>
          {at > 0 ? <View style={styles.rule} /> : null}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { paddingVertical: 2, gap: 0 },
  rule: { height: 1, backgroundColor: palette.hairline },
}));
