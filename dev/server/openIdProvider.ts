import { generateKeyPairSync } from 'node:crypto';
import express, { type Request } from 'express';
import { OAuth2Issuer, OAuth2Service, type MutableRedirectUri, type MutableToken } from 'oauth2-mock-server';
import { appleSignIn, googleSignIn, type SignInProviders } from '../../server/auth/social/providers';
import { listen } from '../../server/http/listen';

export interface OpenIdProvider {
  /** The real providers' definitions, pointed at this server. */
  signInProviders: SignInProviders;
  service: OAuth2Service;
  close(): Promise<void>;
}

const PAGE = `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width"><link rel="icon" href="data:,">
<title>Dev sign-in</title><body style="font: 16px system-ui; margin: 2em">`;

// A form without an action posts to its page's own address, so the authorization request travels along.
const ACCOUNT_FORM = `${PAGE}<h1>Dev sign-in</h1><p>This page stands in for Apple and Google, and accepts any address.</p>
<form method="post"><p><label>E-mail <input name="email" type="email" required autofocus></label></p>
<button>Continue</button> <button name="cancel" value="yes" formnovalidate>Cancel</button></form>`;

function formPost({ origin, pathname, searchParams }: URL): string {
  const inputs = [...searchParams].map((pair) => {
    const [name, value] = pair.map(encodeURIComponent);
    return `<input type="hidden" name="${name}" value="${value}">`;
  });
  return `${PAGE}<form method="post" action="${encodeURI(origin + pathname)}">${inputs.join('')}</form><script>document.forms[0].submit()</script>`;
}

/** oauth2-mock-server on loopback, with a page that asks who signs in and with Apple's way of answering by a form. */
export async function startOpenIdProvider(): Promise<OpenIdProvider> {
  const service = new OAuth2Service(new OAuth2Issuer());
  await service.issuer.keys.generate('RS256');
  const emailsByCode = new Map<unknown, string>();

  service.on('beforeAuthorizeRedirect', ({ url }: MutableRedirectUri, { query }: Request) => {
    emailsByCode.set(url.searchParams.get('code'), String(query.email));
    if (query.cancel)
      url.search = String(new URLSearchParams({ error: 'access_denied', state: String(query.state) }));
    if (query.response_mode === 'form_post')
      url.href = `${service.issuer.url}/form-post?to=${encodeURIComponent(url.href)}`;
  });
  service.on('beforeTokenSigning', ({ payload }: MutableToken, { body }: Request) => {
    const email = emailsByCode.get(body.code);
    Object.assign(payload, { sub: `user-${email}`, email, email_verified: true });
  });

  const app = express()
    .get('/authorize', ({ query }, response, next) =>
      'email' in query ? next() : void response.send(ACCOUNT_FORM),
    )
    .post('/authorize', express.urlencoded(), ({ originalUrl, body }, response) =>
      response.redirect(303, `${originalUrl}&${new URLSearchParams(body)}`),
    )
    .get('/form-post', ({ query }, response) => void response.send(formPost(new URL(String(query.to)))))
    .use(express.urlencoded(), service.requestHandler);
  const { port, close } = await listen(app, 0, '127.0.0.1');
  service.issuer.url = `http://127.0.0.1:${port}`;

  const issuer = new URL(service.issuer.url);
  const key = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey;
  const signInProviders = {
    apple: { ...appleSignIn({ clientId: 'apple-client', teamId: 'TEAM', keyId: 'KEY', key }), issuer },
    google: { ...googleSignIn('google-client', 'google-secret'), issuer },
  };
  return { signInProviders, service, close };
}
