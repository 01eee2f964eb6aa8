import { memoize } from '@rowlark/core';
import { memo, useInsertionEffect, useState, type ComponentType, type ReactNode } from 'react';

type Handler = (...args: unknown[]) => unknown;

const HANDLER_NAME = /^on[A-Z]/;

/** Stands in for each handler with a function that never changes, and that calls the latest one. */
function createRelay() {
  let latest: Record<string, unknown> = {};
  const standInFor = memoize<string, Handler>(
    (name) =>
      (...args) =>
        (latest[name] as Handler | undefined)?.(...args),
  );
  return {
    follow(props: object): void {
      latest = props as Record<string, unknown>;
    },
    steady<Props extends object>(props: Props): Props {
      const entries = Object.entries(props).map(([name, value]) => [
        name,
        value && HANDLER_NAME.test(name) ? standInFor(name) : value,
      ]);
      return Object.fromEntries(entries);
    },
  };
}

/**
 * Like `memo`, but a new handler (a prop named `onSomething`) is no reason to render again, so callers need no
 * `useCallback`. The component must not call a handler while it renders.
 */
export function memoWithHandlers<Props extends object>(
  Component: (props: Props) => ReactNode,
): ComponentType<Props> {
  const Memoized = memo(Component) as ComponentType<Props>;
  return function WithHandlers(props) {
    const [relay] = useState(createRelay);
    // This runs before the component's own effects, which may call a handler.
    useInsertionEffect(() => relay.follow(props));
    return <Memoized {...relay.steady(props)} />;
  };
}
