import { randomInt, randomUUID } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, signInRequestSchema, type Tier } from '@rowlark/core';
import type { Backend, BackendAnswer, BackendRequest } from '../../services/backend/backend';
import { freshEmail, subscriptionFor } from '../support/accounts';
import { apiClient } from '../support/apiClient';
import { withFaults, type Fault } from './faults';
import { createHeldRequests } from './heldRequests';
import { routeMedia } from './mediaRoutes';
import { MemoryAccount } from './memoryAccount';
import { errorAnswer, parse, routeRecords } from './recordRoutes';

const throughJson = <T>(value: T): T => JSON.parse(JSON.stringify(value));

/** The server's routes in memory, with the controls of `startTestServer`. `interfere` delays or fails requests. */
export function createMemoryServer({ now = () => Date.now() } = {}) {
  const accounts: MemoryAccount[] = [];
  const sessions = new Map<string, MemoryAccount>();
  const deletedIds = new Set<string>();
  const codes = new Map<string, string>();
  const held = createHeldRequests((token) => accountFor(token)?.version);

  function accountFor(token: string) {
    const account = sessions.get(token);
    return account && !deletedIds.has(account.profile.id) ? account : undefined;
  }

  function startSession(email: string) {
    let account = accounts.find(({ profile }) => profile.email === email);
    const newProfile = {
      id: randomUUID(),
      email,
      createdAt: new Date(now()).toISOString(),
      ...subscriptionFor('none', now()),
    };
    if (!account) accounts.push((account = new MemoryAccount(newProfile)));
    const token = randomUUID();
    sessions.set(token, account);
    return { token, profile: account.profile };
  }

  function signIn(body: unknown): BackendAnswer {
    const { email, code } = parse(signInRequestSchema, body);
    if (code === undefined) {
      codes.set(email, String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0'));
      return { status: 202, body: { sent: true } };
    }
    if (codes.get(email) !== code) return errorAnswer(400, 'wrongCode');
    codes.delete(email);
    return { status: 200, body: startSession(email) };
  }

  function refusalOf(token: string): BackendAnswer {
    const { status, body } = errorAnswer(401, 'unauthorized');
    return { status, body: sessions.has(token) ? { ...body, accountDeleted: true } : body };
  }

  function deleteAccount(account: MemoryAccount): BackendAnswer {
    accounts.splice(accounts.indexOf(account), 1);
    deletedIds.add(account.profile.id);
    return { status: 204, body: '' };
  }

  function route(request: BackendRequest): BackendAnswer {
    const { path, token = '' } = request;
    if (path === '/auth/signin') return signIn(request.body);
    if (path.startsWith('/auth/deletions/'))
      return { status: 200, body: { accountDeleted: deletedIds.has(path.split('/')[3]) } };
    const account = accountFor(token);
    if (!account) return refusalOf(token);
    if (path === '/account') return deleteAccount(account);
    if (path !== '/auth/signout') return routeRecords(account, request, now());
    sessions.delete(token);
    return { status: 204, body: '' };
  }

  const reliable: Backend = {
    baseUrl: 'https://rowlark.invalid',
    async request(request) {
      try {
        const { token = '' } = request;
        if (request.path.startsWith('/changes/wait')) {
          const answer = await held.hold(request);
          return answer.status === 401 ? refusalOf(token) : answer;
        }
        const account = accountFor(token);
        if (account && request.path.startsWith('/media')) return await routeMedia(account, request, now());
        return throughJson(route(throughJson(request)));
      } catch (thrown) {
        if (thrown instanceof Error) throw thrown;
        return throughJson(thrown as BackendAnswer);
      } finally {
        held.lookAgain();
      }
    },
  };

  const accountOf = (userId: string) => accounts.find(({ profile }) => profile.id === userId)!;

  async function setPlan(userId: string, tier: Tier, days?: number) {
    const account = accountOf(userId);
    account.profile = { ...account.profile, ...subscriptionFor(tier, now(), days) };
    account.version++;
    held.lookAgain();
  }

  const network = withFaults(reliable);

  return {
    ...network,
    interfere(fault: Fault) {
      network.interfere(fault);
      // A fault of the whole server reaches an idle device too.
      if (fault.path === undefined) held.answerAll();
    },
    accountOf,
    setPlan,
    codeFor: (email: string) => codes.get(email),
    async createAccount(tier: Tier = 't9999') {
      const email = freshEmail();
      const {
        token,
        profile: { id },
      } = startSession(email);
      await setPlan(id, tier);
      return { id, email, token, profile: accountOf(id).profile, api: apiClient(reliable, token) };
    },
  };
}
