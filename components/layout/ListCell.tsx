import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A FlashList's `CellRendererComponent`. A browser reports a cell's size a moment late, and FlashList throws if
 * the list has shrunk past that cell by then, so the report goes to the cell as it is now, or nowhere.
 */
export function ListCell({ onLayout, ...props }: ViewProps): ReactNode {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => report.current?.(event)} />;
}
