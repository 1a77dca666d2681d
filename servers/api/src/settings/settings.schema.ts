import { OneOf } from '@placard/domain/schemas';
import Type, { type Static } from 'typebox';

// `env` is the variable that overrides a setting; `description` finishes "<NAME> must be …".
const text = (env: string, description: string, pattern = '\\S') =>
  Type.String({ env, description, pattern });
const webAddress = (env: string) =>
  text(env, 'an http or https address', '^https?://[\\w[][^\\s]*$');
const origin = (env: string) =>
  text(env, 'an origin such as https://placard.example', '^https?://[\\w.:[\\]-]+/?$');
const count = (env?: string) =>
  Type.Integer({ env, minimum: 1, description: 'a whole number above 0' });
const createPercentSchema = (env: string) =>
  Type.Integer({ env, minimum: 1, maximum: 100, description: 'a whole number from 1 to 100' });

const Allowance = Type.Object({ count: count(), minutes: count() });

export const SettingsSchema = Type.Object({
  server: Type.Object({
    host: text('HOST', 'an address to listen on'),
    port: Type.Integer({ env: 'PORT', minimum: 0, maximum: 65535, description: 'a port number' }),
    publicUrl: Type.Optional(origin('PUBLIC_URL')),
    trustProxy: Type.Optional(
      text(
        'TRUST_PROXY',
        "the proxies' addresses or ranges, such as 127.0.0.1,10.0.0.0/8",
        '^(( *, *)?([\\da-fA-F]*[.:][\\da-fA-F.:]+(/\\d+)?|loopback|linklocal|uniquelocal))+$',
      ),
    ),
    corsOrigin: Type.Optional(
      text('CORS_ORIGIN', 'a list of origins', '^https?://[\\w.:-]+( *, *https?://[\\w.:-]+)*$'),
    ),
    logLevel: Type.Unsafe<string>({
      ...OneOf(['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace']),
      env: 'LOG_LEVEL',
      description: 'one of silent, fatal, error, warn, info, debug, trace',
    }),
    maxBodyBytes: count(),
  }),
  database: Type.Object({
    url: text(
      'DATABASE_URL',
      "PostgreSQL's address, such as postgres://placard@localhost/placard",
      '^postgres(ql)?://',
    ),
    poolSize: count('DATABASE_POOL_SIZE'),
  }),
  city: Type.Object({
    url: origin('CITY_DATA_URL'),
    appToken: Type.Optional(text('CITY_APP_TOKEN', "the portal's app token")),
    schedule: text(
      'IMPORT_SCHEDULE',
      'a cron line of five fields, or off',
      '^(off|[\\d*,/-]+( +[\\d*,/-]+){4})$',
    ),
    pageRows: count(),
    stallMs: count(),
    retryMs: count(),
    timeoutMs: count(),
  }),
  jobs: Type.Object({ poolSize: count(), lockTimeoutMs: count() }),
  mail: Type.Object({
    url: Type.Optional(text('SMTP_URL', 'an smtp:// or smtps:// address', '^smtps?://\\S+$')),
    from: Type.Optional(
      text('MAIL_FROM', 'a sender such as Placard <alerts@placard.example>', '^.+@.+$'),
    ),
    timeoutMs: count(),
  }),
  places: Type.Object({
    url: Type.Optional(webAddress('PLACES_URL')),
    key: Type.Optional(text('PLACES_KEY', "the ratings provider's key")),
    name: Type.Optional(text('PLACES_NAME', 'the name to credit for ratings')),
    logoUrl: Type.Optional(webAddress('PLACES_LOGO_URL')),
    starsUrl: Type.Optional(webAddress('PLACES_STARS_URL')),
    dailyBudget: count('PLACES_DAILY_BUDGET'),
    clientPercentPerHour: createPercentSchema('PLACES_CLIENT_PERCENT_PER_HOUR'),
    clientPercentPerDay: createPercentSchema('PLACES_CLIENT_PERCENT_PER_DAY'),
    timeoutMs: count(),
  }),
  apple: Type.Object({
    url: origin('APPLE_URL'),
    bundleId: Type.Optional(text('APPLE_BUNDLE_ID', "the iOS app's bundle id")),
    servicesId: Type.Optional(text('APPLE_SERVICES_ID', 'the Services ID')),
    teamId: Type.Optional(text('APPLE_TEAM_ID', "the developer team's id")),
    keyId: Type.Optional(text('APPLE_KEY_ID', "the signing key's id")),
    privateKey: Type.Optional(
      text('APPLE_PRIVATE_KEY', 'the text of the .p8 file', 'BEGIN PRIVATE KEY'),
    ),
    timeoutMs: count(),
  }),
  appLinks: Type.Object({
    iosAppId: Type.Optional(
      text('IOS_APP_ID', 'the team id, a dot and the bundle id', '^[A-Z\\d]{10}\\.[\\w.-]+$'),
    ),
    androidPackage: text('ANDROID_PACKAGE', "the Android app's application id", '^[\\w.]+$'),
    androidFingerprints: Type.Optional(
      text(
        'ANDROID_CERT_FINGERPRINTS',
        'a list of SHA-256 fingerprints, each of 32 hex pairs joined by colons',
        '^((^| *, *)([\\dA-Fa-f]{2}:){31}[\\dA-Fa-f]{2})+$',
      ),
    ),
  }),
  passwords: Type.Object({ cost: count() }),
  limits: Type.Object({
    perMinute: count('RATE_LIMIT_PER_MINUTE'),
    strict: Type.Object({
      failedLoginsPerClient: Allowance,
      failedLoginsPerClientAndAccount: Allowance,
      failedLoginsPerAccount: Allowance,
      signUpsPerClient: Allowance,
      mailsPerClient: Allowance,
      mailsPerAccount: Allowance,
      feedbackPerClient: Allowance,
    }),
  }),
});

export type Settings = Static<typeof SettingsSchema>;

/** A service is set up wholly or not at all. */
export const SET_TOGETHER = [
  ['SMTP_URL', 'MAIL_FROM'],
  ['PLACES_URL', 'PLACES_KEY', 'PLACES_NAME'],
  ['APPLE_BUNDLE_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'],
];
