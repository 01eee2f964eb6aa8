import type { Direction } from '@rowlark/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { LayoutProps } from '../layoutProps';
import { ColumnDialog } from './ColumnDialog';
import type { ColumnPlaces } from './columnPlaces';
import { HeaderCell } from './HeaderCell';
import { HiddenColumns } from './HiddenColumns';
import { Line } from './Line';
import type { TableColumns } from './useColumns';
import type { Sideways } from './useSideways';

interface Props extends Pick<LayoutProps, 'view' | 'changeView' | 'result'> {
  places: ColumnPlaces;
  hidden: TableColumns['hidden'];
  sideways: Sideways;
}

export function TableHeader({ view, changeView, result, places, hidden, sideways }: Props): ReactNode {
  const [openId, setOpenId] = useState<string>();
  const open = [places.frozen, ...places.others].find(({ property }) => property.id === openId);
  const [sortedBy] = result.order.columns;
  const sortOf = (propertyId: string): Direction | undefined =>
    sortedBy?.property.id === propertyId ? sortedBy.sort : undefined;
  return (
    <View>
      <Line
        window={sideways.window}
        look="band"
        renderCell={(place, isFrozen) => (
          <HeaderCell
            key={place.property.id}
            place={place}
            isFrozen={isFrozen}
            sort={sortOf(place.property.id)}
            onPress={setOpenId}
            onFocus={sideways.reveal}
          />
        )}
      />
      {hidden.length > 0 ? <HiddenColumns hidden={hidden} view={view} changeView={changeView} /> : null}
      {open ? (
        <ColumnDialog
          place={open}
          view={view}
          sort={sortOf(open.property.id)}
          canHide={places.others.length > 0}
          changeView={changeView}
          onClose={() => setOpenId(undefined)}
        />
      ) : null}
    </View>
  );
}
