import {
  createId,
  createShortId,
  FORMAT_TYPES,
  type Format,
  type PropertyType,
  type Value,
} from '@rowlark/core';
import type { Backend, BackendRequest } from '../../services/backend/backend';

export type ApiClient = ReturnType<typeof apiClient>;

/** The HTTP API as one signed-in caller sees it. */
export function apiClient(backend: Backend, token?: string) {
  const send = (method: BackendRequest['method']) => (path: string, body?: unknown) =>
    backend.request({ method, path, body, token, timeoutMs: 60_000 }) as Promise<{
      status: number;
      body: any;
    }>;
  const client = { get: send('GET'), post: send('POST'), patch: send('PATCH'), delete: send('DELETE') };

  async function mustPost(path: string, body: unknown) {
    const answer = await client.post(path, body);
    if (answer.status >= 300)
      throw new Error(`POST ${path}: ${answer.status} ${JSON.stringify(answer.body.error)}`);
    return answer.body;
  }

  /** `createClass('Books', { Title: 'string', Pages: 'integer' }, [['Dune', 412]])`. `ids` holds property ids by name. */
  async function createClass<Name extends string>(
    name: string,
    types: Record<Name, PropertyType | Format>,
    rows: Value[][] = [],
  ) {
    const id = createId();
    const properties = Object.entries<PropertyType | Format>(types).map(([name, type], order) => ({
      id: createShortId(),
      classId: id,
      name,
      ...(typeof type === 'string' ? { type } : { type: FORMAT_TYPES[type.kind][0], format: type }),
      order,
    }));
    const puts = rows.map((row, index) => ({
      id: `${id}-${String(index).padStart(6, '0')}`,
      classId: id,
      values: Object.fromEntries(row.map((value, i) => [properties[i]!.id, value])),
    }));
    await mustPost('/classes', { id, name });
    await mustPost('/properties', properties);
    if (puts.length > 0) await mustPost('/objects/bulk', { puts });
    const ids = Object.fromEntries(properties.map((property) => [property.name, property.id])) as Record<
      Name,
      string
    >;
    return { id, ids, properties, objectIds: puts.map((object) => object.id) };
  }

  return { ...client, mustPost, createClass };
}
