import { existsSync } from 'node:fs';
import { typedPrice } from '@liftlane/core/typed';
import { z } from 'zod';

function address(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, error: `needs an address like ${example}` });
}

function port(fallback: number): z.ZodType<number> {
  return z.coerce
    .number('needs a port number')
    .int()
    .min(0)
    .max(65_535)
    .default(fallback);
}

const commaList = z
  .string()
  .transform(text => text.split(',').map(item => item.trim()));

const minimumCharges = commaList.transform((items, context) => {
  const minimums: Record<string, number> = {};
  for (const item of items) {
    const [, currency = '', amount = ''] =
      /^([A-Z]{3})\s*:(.+)$/.exec(item.toUpperCase()) ?? [];
    const cents = typedPrice(currency).safeParse(amount);
    if (!cents.success) {
      context.addIssue('needs a list like USD:0.50,JPY:50');
      return z.NEVER;
    }
    minimums[currency] = cents.data;
  }
  return minimums;
});

const proxySchema = z.union([
  z.literal('loopback'),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const proxies = commaList.refine(
  items => items.every(item => proxySchema.safeParse(item).success),
  'needs a list like loopback,10.0.0.0/24',
);

export const settingsSchema = z.object({
  DATABASE_URL: address(
    /^postgres(ql)?$/,
    'postgres://user:password@host/database',
  ),
  ROAD_DATA: z
    .string('needs the path of an .osm.pbf or .osm file')
    .refine(existsSync, 'names a file that does not exist'),
  MQTT_URL: address(/^(mqtt|ws)s?$/, 'mqtts://user:password@host'),
  HYPERSWITCH_URL: address(/^https?$/, 'https://payments.example.com'),
  HYPERSWITCH_API_KEY: z.string('needs the secret API key').regex(/^[!-~]+$/),
  HYPERSWITCH_PROFILE_ID: z.string('needs the id of the business profile'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: z
    .string('needs a sender like "Liftlane <receipts@example.com>"')
    .includes('@'),
  MINIMUM_CHARGES: minimumCharges.prefault(
    'USD:0.50,EUR:0.50,GBP:0.30,CAD:0.50,AUD:0.50,CHF:0.50,JPY:50',
  ),
  HOST: z.string().default('127.0.0.1'),
  PORT: port(4000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port(9464),
  TRUSTED_PROXIES: proxies.prefault('loopback'),
  CACHE_DIR: z.string().default('.cache'),
  LOG_LEVEL: z
    .enum(
      ['error', 'warn', 'info', 'debug'],
      'needs error, warn, info or debug',
    )
    .default('info'),
});

/** Ends the process, naming every setting that is missing or wrong. One that is left empty counts as missing. */
export function readSettings<Settings>(schema: z.ZodType<Settings>): Settings {
  const given = Object.entries(process.env).filter(([, value]) =>
    value?.trim(),
  );
  const result = schema.safeParse(Object.fromEntries(given));
  if (!result.success) {
    const problems = result.error.issues.map(
      issue => `  ${issue.path.join('')} ${issue.message}`,
    );
    console.error(
      ['Liftlane cannot start. Check these settings:', ...problems].join('\n'),
    );
    process.exit(1);
  }
  return result.data;
}
