import { loadSession, saveSession } from '../../../services/session/savedSession';
import { expectText, moveAppTo, press, type } from '../gestures';
import { createPhone } from '../renderApp';

function fail(): never {
  throw new Error('The store is not available.');
}

async function createPhoneWithBooks() {
  const phone = await createPhone();
  await phone.account.api.createClass('Books', { Title: 'string' });
  return phone;
}

test('a keychain that fails at launch leads to Sign-in, and the session is back once it works', async () => {
  const phone = await createPhoneWithBooks();
  const reading = jest.spyOn(phone.services.secrets, 'get').mockImplementation(fail);
  phone.open();
  await expectText(/could not read your saved sign-in/);
  reading.mockRestore();
  moveAppTo('active');
  await expectText('Books');
});

test('signing in works while the keychain can be neither read nor written', async () => {
  const { open, services, server, account } = await createPhoneWithBooks();
  Object.assign(services.secrets, { get: fail, set: fail });
  open();
  await type('E-mail', account.email);
  await press('Send code');
  await type('Code', server.codeFor(account.email)!);
  await press('Sign in');
  await expectText('Books');
});

test.each(['secrets', 'preferences'] as const)(
  "a failed write to the %s never pairs one account's token with another's data",
  async (failing) => {
    const { services, server } = await createPhone();
    const { set } = services[failing];
    services[failing].set = (key, value) => (value === null ? set(key, value) : fail());
    saveSession(services, await server.createAccount('t99'));
    expect(loadSession(services)).toBeUndefined();
  },
);

test('an error in the root layout shows a screen from which the app starts again', async () => {
  const phone = await createPhoneWithBooks();
  const logging = jest.spyOn(console, 'error').mockImplementation();
  const reading = jest.spyOn(phone.services.preferences, 'get').mockImplementation(fail);
  phone.open();
  await expectText('Something went wrong');
  reading.mockRestore();
  logging.mockRestore();
  await press('Retry');
  await expectText('Books');
});
