import { appleSignIn, googleSignIn } from '../auth/social/providers';
import type { ServerServices } from '../context';
import { createLogger } from '../logging';
import { createSmtpMailer } from '../mail/mailer';
import { PUBLIC_DOWNLOADS } from '../media/settings';
import { createAppStoreVerifier } from '../subscriptions/appStore';
import { createGooglePlayVerifier } from '../subscriptions/googlePlay';
import { readSettings, type Environment } from './readSettings';
import { releaseSettings } from './schemas';

interface Release {
  host: string | undefined;
  port: number;
  services: ServerServices;
}

/** The real services, as the settings describe them. No setting leads to a stand-in. */
export function configureRelease(environment: Environment): Release {
  const parts = Object.fromEntries(Object.keys(releaseSettings.shape).map((part) => [part, environment]));
  const { server, proxy, apple, google, appStore, play } = readSettings(releaseSettings, parts);
  const access = { fetch, now: Date.now };

  const signInProviders = {
    apple:
      apple &&
      appleSignIn({
        clientId: apple.APPLE_CLIENT_ID,
        teamId: apple.APPLE_TEAM_ID,
        keyId: apple.APPLE_KEY_ID,
        key: apple.APPLE_KEY_FILE,
      }),
    google: google && googleSignIn(google.GOOGLE_CLIENT_ID, google.GOOGLE_CLIENT_SECRET),
  };
  const appStoreSettings = appStore && {
    bundleId: appStore.APP_STORE_BUNDLE_ID,
    appAppleId: appStore.APP_STORE_APP_ID,
    issuerId: appStore.APP_STORE_ISSUER_ID,
    keyId: appStore.APP_STORE_KEY_ID,
    key: appStore.APP_STORE_KEY_FILE.export({ type: 'pkcs8', format: 'pem' }).toString(),
    rootCertificates: appStore.APP_STORE_ROOT_FILES,
    checksRevocation: true,
  };
  const stores = {
    appStore: appStoreSettings && createAppStoreVerifier(appStoreSettings, access),
    googlePlay:
      play &&
      createGooglePlayVerifier({ packageName: play.PLAY_PACKAGE_NAME, ...play.PLAY_KEY_FILE }, access),
  };

  const services: ServerServices = {
    databaseUrl: server.DATABASE_URL,
    secret: server.SERVER_SECRET,
    publicUrl: server.PUBLIC_URL,
    trustedProxies: proxy.TRUST_PROXY ?? 0,
    signInsPerHour: server.SIGN_INS_PER_HOUR,
    allowedOrigins: [],
    contactEmail: server.CONTACT_EMAIL ?? server.MAIL_FROM.address,
    mailer: createSmtpMailer(server.SMTP_URL.url, server.MAIL_FROM.header, server.SMTP_URL.sendsPasswordAway),
    media: {
      directory: server.MEDIA_DIR,
      quotaBytes: server.MEDIA_QUOTA_MB * 2 ** 20,
      downloads: PUBLIC_DOWNLOADS,
    },
    signInProviders,
    stores,
    logger: createLogger(server.LOG_LEVEL),
    now: Date.now,
  };
  return { host: server.HOST, port: server.PORT, services };
}
