import {join, resolve} from 'node:path';
import {cleanEmail} from '#core/schemas/accounts';

const listIn = (setting = '') => setting.split(/[\s,;]+/).filter(Boolean);

export function readSettings(env) {
  const host = env.HOST || '127.0.0.1';
  const port = Number(env.PORT || 3000);
  const dataDir = resolve(env.DATA_DIR || 'data');

  return {
    host,
    port,
    publicUrl: new URL(env.PUBLIC_URL || `http://${host}:${port}`).origin,
    dataDir,
    sqliteFile: join(dataDir, 'local-plans.sqlite'),
    databaseUrl: env.DATABASE_URL || null,
    secret: env.SECRET || null,
    smtpUrl: env.SMTP_URL || null,
    mailFrom: env.MAIL_FROM || null,
    trustProxy: env.TRUST_PROXY || false,
    rateLimits: env.RATE_LIMITS !== 'off',
    moderatorEmails: listIn(env.MODERATOR_EMAILS).map(cleanEmail),
    mapTilesUrl: env.MAP_TILES_URL || null,
    mapAttribution: env.MAP_ATTRIBUTION || null,
    androidCertSha256: listIn(env.ANDROID_CERT_SHA256).map(print => print.toUpperCase()),
    appleTeamId: env.APPLE_TEAM_ID || null,
  };
}
