const PARAM_NAMES = ['copyOf', 'repeatOf', 'link', 'to'] as const;

/** A new object starts as a copy or a repeat of another, or with its property `link` leading `to` an object. */
export type AddingParams = Partial<Record<(typeof PARAM_NAMES)[number], string>>;

export function addingPath(classId: string, params: AddingParams = {}): `/class/${string}` {
  const query = PARAM_NAMES.flatMap((name) => (params[name] ? `${name}=${params[name]}` : [])).join('&');
  return `/class/${classId}/new-object${query && `?${query}`}`;
}
