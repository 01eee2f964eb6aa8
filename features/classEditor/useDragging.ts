import { useMemo, useState } from 'react';
import { dropIndex } from './classForm';

export interface Movable {
  ids(): string[];
  move(id: string, to: number): void;
}

export interface Dragging {
  measure(id: string, height: number): void;
  hover(id: string, distance: number): void;
  drop(id: string, distance: number): void;
}

export type DropEdge = 'top' | 'bottom';

/** Follows a dragged row, and says at which other row's edge it would land. */
export function useDragging({ ids, move }: Movable): {
  dragging: Dragging;
  dropEdgeOf(id: string): DropEdge | undefined;
} {
  const [targetId, setTargetId] = useState<string>();
  const [edge, setEdge] = useState<DropEdge>();
  const [heights] = useState(() => new Map<string, number>());
  const dragging = useMemo((): Dragging => {
    const landingIndex = (id: string, distance: number): number =>
      dropIndex(
        ids().map((row) => heights.get(row) ?? 0),
        ids().indexOf(id),
        distance,
      );
    return {
      measure: (id, height) => heights.set(id, height),
      hover(id, distance) {
        const target = ids()[landingIndex(id, distance)];
        setTargetId(target === id ? undefined : target);
        setEdge(distance < 0 ? 'top' : 'bottom');
      },
      drop(id, distance) {
        setTargetId(undefined);
        move(id, landingIndex(id, distance));
      },
    };
  }, [heights, ids, move]);
  return { dragging, dropEdgeOf: (id) => (id === targetId ? edge : undefined) };
}
