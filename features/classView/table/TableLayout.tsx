import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { LayoutProps } from '../layoutProps';
import { RowsLayout } from '../rows/RowsLayout';
import { Table } from './Table';

/** Objects of a class that has no properties make no table, and are listed as rows. */
export function TableLayout(props: LayoutProps): ReactNode {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  if (props.dataClass.properties.length === 0) return <RowsLayout {...props} />;
  return <Table {...props} width={width - left - right} />;
}
