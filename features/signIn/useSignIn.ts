import { codeSentSchema, sessionSchema, type ProviderName, type SocialRequest } from '@rowlark/core';
import { useState } from 'react';
import { useServices } from '../../context/services';
import { useSession } from '../../context/session';
import { useSoleMutation } from '../../context/soleMutation';
import { call, type BackendError, type BackendRequest } from '../../services/backend/backend';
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

/** Who is signing in: the holder of an address, or whoever a provider has just sent back. */
export interface Claim {
  email?: string;
  social?: SocialRequest;
}

/** A claim without a code asks for one to be mailed. */
type Step = { provider: ProviderName } | { provider?: undefined; claim: Claim; code?: string };

export interface SignIn {
  /** Set once a code has been mailed. */
  awaitingCode: Claim | undefined;
  underWay: ProviderName | 'mail' | 'code' | undefined;
  problem: (typeof PROBLEMS)[number] | 'unreachable' | undefined;
  take(step: Step, onSuccess?: () => void): void;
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
  const { backend } = useServices();
  const { begin } = useSession();
  const [awaitingCode, setAwaitingCode] = useState<Claim>();

  async function send(claim: Claim, code?: string): Promise<void> {
    const answer = await call(backend, requestFor(claim, code), answerSchema);
    if ('token' in answer) begin(answer);
    else setAwaitingCode({ email: answer.email, ...claim });
  }

  const { mutate, reset, variables, isPending, error } = useSoleMutation<void, BackendError, Step>(
    {
      async mutationFn(step) {
        if (!step.provider) return send(step.claim, step.code);
        const social = await authorizeInBrowser(backend, step.provider);
        if (social) await send({ social });
      },
    },
    // A provider's popup may be left open for ever, so it holds nothing else up.
    (step) => !step.provider,
  );

  return {
    awaitingCode,
    underWay: isPending ? nameOf(variables) : undefined,
    problem: error ? (PROBLEMS.find((known) => known === error.code) ?? 'unreachable') : undefined,
    take: (step, onSuccess) => mutate(step, { onSuccess }),
    startOver() {
      reset();
      setAwaitingCode(undefined);
    },
  };
}
