import { screen } from '@testing-library/react-native';
import { Profiler, type PropsWithChildren } from 'react';
import { findRefusals } from './refusals';

const refusals = new Set<string>();
let nextCheck: Promise<void> | undefined;

/** Waits, since `screen` knows the tree only once its first render has returned. */
function checkSoon() {
  nextCheck ??= Promise.resolve().then(() => {
    nextCheck = undefined;
    if (!screen.isDetached) for (const refusal of findRefusals(screen.toJSON())) refusals.add(refusal);
  });
}

afterEach(() => {
  const found = [...refusals];
  refusals.clear();
  if (found.length > 0) throw new Error(`A phone would refuse these:\n${found.join('\n')}`);
});

/** Jest's stand-ins for native views take anything. This fails the test if a phone's own views would not. */
export function NativePropGuard({ children }: PropsWithChildren) {
  return (
    <Profiler id="native props" onRender={checkSoon}>
      {children}
    </Profiler>
  );
}
