/** The list with `added` at its end, in the next free positions. */
export function appended<T extends { position: number }>(
  list: readonly T[],
  added: readonly Omit<T, 'position'>[],
): readonly T[] {
  if (added.length === 0) return list;
  const first = (list[list.length - 1]?.position ?? 0) + 1;
  return [...list, ...added.map((item, i) => ({ ...item, position: first + i }) as T)];
}
