import { PROVIDERS } from '@morning/core/api/auth';
import type { Provider, SignInMethod } from '@morning/core/api/auth';
import { useState } from 'react';
import { getProviders } from '@/api/auth';
import { failureCode } from '@/api/http';
import type { FailureCode } from '@/api/http';
import { serverUrl } from '@/config/server';
import { proveIdentity } from '@/device/signIn';
import { useAppDispatch } from '@/features/store/hooks';
import { signIn } from './signIn';

type Problem = 'unreachable' | 'notSetUp' | 'blocked' | 'refused' | 'failed';
type Choice = { provider: Provider; method: SignInMethod };

type SignInFlow = {
  /** Null until the user has asked to sign in: before that the server hears nothing. */
  choices: Choice[] | null;
  busy: Provider | 'choices' | null;
  problem: Problem | null;
  begin: () => void;
  choose: (choice: Choice) => void;
};

const PROBLEMS: Partial<Record<FailureCode, Problem>> = {
  unreachable: 'unreachable',
  sign_in_refused: 'refused',
};

/** Two presses, so that the popup opens at once and not after a request. */
export function useSignIn(): SignInFlow {
  const dispatch = useAppDispatch();
  const [choices, setChoices] = useState<SignInFlow['choices']>(null);
  const [busy, setBusy] = useState<SignInFlow['busy']>(null);
  const [problem, setProblem] = useState<SignInFlow['problem']>(null);

  async function attempt(step: typeof busy, work: () => Promise<Problem | null>): Promise<void> {
    setBusy(step);
    setProblem(null);
    setProblem(
      await work().catch((error) => PROBLEMS[failureCode(error) ?? 'internal'] ?? 'failed'),
    );
    setBusy(null);
  }

  async function loadChoices(): Promise<Problem | null> {
    if (!serverUrl()) return 'notSetUp';
    const methods = await getProviders();
    const offered = PROVIDERS.flatMap((provider) => {
      const method = methods[provider];
      return method ? [{ provider, method }] : [];
    });
    if (offered.length === 0) return 'notSetUp';
    setChoices(offered);
    return null;
  }

  async function signInWith({ provider, method }: Choice): Promise<Problem | null> {
    const proof = await proveIdentity(provider, method);
    if (typeof proof === 'string') return proof === 'cancelled' ? null : proof;
    await dispatch(signIn(proof, method.standIn));
    return null;
  }

  return {
    choices,
    busy,
    problem,
    begin: () => void attempt('choices', loadChoices),
    choose: (choice) => void attempt(choice.provider, () => signInWith(choice)),
  };
}
