import {z} from 'zod';

const environmentSchema = z.object({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'must be an smtp:// or smtps:// URL',
  }),
  MAIL_FROM: z.string({error: 'must be the sender address'}).includes('@'),
  SUPPORT_EMAIL: z.email({error: 'must be one e-mail address'}),
  PORT: z.coerce
    .number({error: 'must be an integer from 0 to 65535'})
    .int()
    .min(0)
    .max(65_535)
    .default(8080),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: z.union([z.stringbool(), z.string()]).default(false),
});

export type RelayConfig = z.infer<typeof environmentSchema>;

/** The error names each missing or invalid variable, and never its value. */
export function parseConfig(
  environment: Record<string, string | undefined>,
): RelayConfig {
  const values = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [
      name,
      value?.trim() || undefined,
    ]),
  );
  const result = environmentSchema.safeParse(values);
  if (!result.success) {
    const problems = result.error.issues.map(({path, message}) => {
      const name = String(path[0]);
      return `${name} is ${values[name] ? 'invalid' : 'missing'}: it ${message}`;
    });
    throw new Error(problems.join('\n'));
  }
  return result.data;
}
