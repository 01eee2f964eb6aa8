import { codeSentSchema, sessionSchema, type ProviderName } from '@rowlark/core';
import { useState } from 'react';
import { useServices } from '../../context/services';
import { useSession } from '../../context/session';
import { useSoleMutation } from '../../context/soleMutation';
import { call, type BackendError, type BackendRequest } from '../../services/backend/backend';
import { findAwaitedCode, keepAwaitedCode, type Claim } from '../../services/session/awaitedCode';
import { authorizeInBrowser } from '../../services/session/socialSignIn';

const PROBLEMS = [
  'wrongCode',
  'tooManyRequests',
  'mailUnavailable',
  'signInExpired',
  'providerFailed',
  'noBrowser',
  'updateRequired',
] as const;

const answerSchema = sessionSchema.or(codeSentSchema);

/** A claim without a code asks for one to be mailed. */
type Step = { provider: ProviderName } | { provider?: undefined; claim: Claim; code?: string };

export interface SignIn {
  /** Set once a code has been mailed. */
  awaitingCode: Claim | undefined;
  underWay: ProviderName | 'mail' | 'code' | undefined;
  problem: (typeof PROBLEMS)[number] | 'unreachable' | undefined;
  /** After too many tries, the device's time at which the server takes another. */
  retryAt: number | undefined;
  takeStep(step: Step, onSuccess?: () => void): void;
  startOver(): void;
}

function requestFor({ email, social }: Claim, code?: string): BackendRequest {
  return social
    ? { method: 'POST', path: '/auth/social', body: { ...social, mailedCode: code } }
    : { method: 'POST', path: '/auth/signin', body: { email, code } };
}

function nameOf(step: Step): SignIn['underWay'] {
  if (step.provider) return step.provider;
  return step.code === undefined ? 'mail' : 'code';
}

export function useSignIn(): SignIn {
  const services = useServices();
  const { backend, clock } = services;
  const { begin } = useSession();
  const [awaitingCode, setAwaitingCode] = useState(() => findAwaitedCode(services));
  const [retryAt, setRetryAt] = useState<number>();

  function awaitCode(claim: Claim | undefined): void {
    keepAwaitedCode(services, claim);
    setAwaitingCode(claim);
  }

  async function send(claim: Claim, code?: string): Promise<void> {
    const answer = await call(backend, requestFor(claim, code), answerSchema);
    // The server's spelling, since a browser's e-mail field hands müller.de over as xn--mller-kva.de.
    if (!('token' in answer)) return awaitCode({ ...claim, email: answer.email ?? claim.email });
    keepAwaitedCode(services, undefined);
    begin(answer);
  }

  const { mutate, reset, variables, isPending, error } = useSoleMutation<void, BackendError, Step>(
    {
      async mutationFn(step) {
        if (!step.provider) return send(step.claim, step.code);
        const social = await authorizeInBrowser(backend, step.provider);
        if (social) await send({ social });
      },
      onError: ({ retryAfterSeconds }) =>
        setRetryAt(retryAfterSeconds && clock.now() + retryAfterSeconds * 1_000),
    },
    // A provider's popup may be left open for ever, so signing in by mail does not wait for it.
    (step) => !step.provider,
  );

  return {
    awaitingCode,
    underWay: isPending ? nameOf(variables) : undefined,
    problem: error ? (PROBLEMS.find((known) => known === error.code) ?? 'unreachable') : undefined,
    retryAt,
    takeStep: (step, onSuccess) => mutate(step, { onSuccess }),
    startOver() {
      reset();
      awaitCode(undefined);
    },
  };
}
