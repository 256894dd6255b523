import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { fileURLToPath } from 'node:url';
import { number, object, string } from 'yup';
import { OperatorError } from './operatorError.js';

const address = (protocols, example) => {
  const message = `\${path} must be an address such as ${example}.`;
  const isValid = (value) => URL.canParse(value) && protocols.includes(new URL(value).protocol);
  return string().test('address', message, isValid);
};

const wholeNumber = (min, max) => {
  const message = `\${path} must be a whole number from ${min} to ${max}.`;
  return number().typeError(message).integer(message).min(min, message).max(max, message);
};

const NEEDS_EMAIL = '${path} must be an email address.';

const databaseVariables = object({
  DATABASE_URL: address(['postgres:', 'postgresql:'], 'postgres://user:password@host/tenleaf'),
});

const serverVariables = databaseVariables.shape({
  DATABASE_POOL_SIZE: wholeNumber(1, 200).default(10),
  PORT: wholeNumber(0, 65535).default(4000),
  LISTEN_ADDRESS: string(),
  SMTP_URL: address(['smtp:', 'smtps:'], 'smtps://user:password@host'),
  MAIL_FROM: string()
    .required(NEEDS_EMAIL)
    .matches(/^([^\s<>@]+@[^\s<>@]+|[^<>]*<[^\s<>@]+@[^\s<>@]+>)$/, NEEDS_EMAIL),
  SUPPORT_EMAIL: string().required(NEEDS_EMAIL).email(NEEDS_EMAIL),
  TRUST_PROXY: wholeNumber(0, 10).default(0),
  TLS_CERT_FILE: string(),
  TLS_KEY_FILE: string(),
});

function readVariables(schema, environment) {
  const given = Object.keys(schema.fields).map((name) => [name, environment[name] || undefined]);
  try {
    return schema.validateSync(Object.fromEntries(given), { abortEarly: false });
  } catch (error) {
    throw new OperatorError([...new Set(error.errors)].join('\n'));
  }
}

function readCertificate({ TLS_CERT_FILE, TLS_KEY_FILE, TRUST_PROXY }) {
  if (TRUST_PROXY && !TLS_CERT_FILE && !TLS_KEY_FILE) return null;
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) {
    throw new OperatorError(
      'HTTPS needs both TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY, the number of proxies in front.',
    );
  }
  try {
    const certificate = { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) };
    createSecureContext(certificate);
    return certificate;
  } catch (error) {
    throw new OperatorError(`Can't use TLS_CERT_FILE with TLS_KEY_FILE: ${error.message}.`);
  }
}

/** All that the back office needs. */
export const readDatabaseSettings = (environment) => ({
  databaseUrl: readVariables(databaseVariables, environment).DATABASE_URL,
});

export function readSettings(environment) {
  const variables = readVariables(serverVariables, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    poolSize: variables.DATABASE_POOL_SIZE,
    port: variables.PORT,
    host: variables.LISTEN_ADDRESS,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    supportEmail: variables.SUPPORT_EMAIL,
    trustProxy: variables.TRUST_PROXY,
    certificate: readCertificate(variables),
    webFolder: fileURLToPath(new URL('../dist', import.meta.url)),
  };
}
