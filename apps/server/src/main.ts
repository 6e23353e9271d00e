import { createSmtpMailer } from './auth/smtp-mailer.ts';
import { systemClock } from './clock.ts';
import { readConfiguration } from './configuration.ts';
import { closeDatabase, openDatabase } from './database/database.ts';
import { migrateDatabase } from './database/migrate.ts';
import { DEFAULT_RATE_LIMITS } from './http/rate-limits.ts';
import { closeOnSignal, exitWithError } from './operations/exit.ts';
import { createServer } from './server.ts';

async function startServer(): Promise<void> {
  const configuration = readConfiguration(process.env);
  const database = openDatabase(configuration.DATABASE_URL);
  await migrateDatabase(database);

  const server = await createServer({
    database,
    mailer: createSmtpMailer({ smtpUrl: configuration.SMTP_URL, mailFrom: configuration.MAIL_FROM }),
    clock: systemClock,
    authSecret: configuration.AUTH_SECRET,
    publicUrl: configuration.PUBLIC_URL,
    operatorEmail: configuration.OPERATOR_EMAIL,
    publishedApp: {
      identifier: configuration.APP_IDENTIFIER,
      appleTeamId: configuration.APPLE_TEAM_ID,
      androidFingerprints: configuration.ANDROID_FINGERPRINTS,
      appStoreUrl: configuration.APP_STORE_URL,
      playStoreUrl: configuration.PLAY_STORE_URL,
    },
    rateLimits: DEFAULT_RATE_LIMITS,
    trustedProxies: configuration.TRUSTED_PROXIES,
    logging: { level: configuration.LOG_LEVEL },
  });
  closeOnSignal(async () => {
    await server.close();
    await closeDatabase(database);
  });
  await server.listen({ host: configuration.HOST, port: configuration.PORT });
}

await startServer().catch(exitWithError);
