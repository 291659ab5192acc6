import { z } from 'zod';

import { BUNDLED_DATASET_PATH } from '../data/dataset/datasetFile.js';

const REQUIRED_PASS_VARIABLES = ['PASS_CERTIFICATE_PATH', 'PASS_KEY_PATH', 'PASS_WWDR_PATH'];

const addressListSchema = z
  .string()
  .transform((text) => text.split(',').map((address) => address.trim()))
  .pipe(
    z.array(
      z
        .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Expected an IP address or CIDR range')
        .refine((range) => !range.endsWith('/0'), 'A /0 range would trust every client'),
    ),
  );

const environmentSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(8787),
    DATASET_PATH: z.string().default(BUNDLED_DATASET_PATH),
    VALHALLA_URL: z.url({ protocol: /^https?$/ }).optional(),
    TRUSTED_PROXIES: addressListSchema.default([]),
    RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(300),
    LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
    PASS_CERTIFICATE_PATH: z.string().optional(),
    PASS_KEY_PATH: z.string().optional(),
    PASS_KEY_PASSPHRASE: z.string().optional(),
    PASS_WWDR_PATH: z.string().optional(),
  })
  .refine(
    (variables) => new Set(REQUIRED_PASS_VARIABLES.map((name) => name in variables)).size === 1,
    `Set all or none of ${REQUIRED_PASS_VARIABLES.join(', ')}`,
  );

/** Validates the variables in `environment`, in which an empty value counts as unset. */
export function parseConfig(environment) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value);
  const { data: variables, error } = environmentSchema.safeParse(
    Object.fromEntries(nonEmptyEntries),
  );
  if (error) throw new Error(`Invalid environment variables:\n${z.prettifyError(error)}`);

  return {
    host: variables.HOST,
    port: variables.PORT,
    datasetPath: variables.DATASET_PATH,
    valhallaUrl: variables.VALHALLA_URL,
    trustedProxies: variables.TRUSTED_PROXIES,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    logLevel: variables.LOG_LEVEL,
    passSigning: variables.PASS_CERTIFICATE_PATH && {
      certificatePath: variables.PASS_CERTIFICATE_PATH,
      keyPath: variables.PASS_KEY_PATH,
      keyPassphrase: variables.PASS_KEY_PASSPHRASE,
      wwdrPath: variables.PASS_WWDR_PATH,
    },
  };
}
