import { expect, test } from 'vitest';
import { parseEnvironment } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/waypost',
  PORT: '3000',
  AUTH_SECRET: 'a-secret-of-sufficient-length',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'waypost@example.com',
  MEDIA_DIRECTORY: 'media',
};

test('applies defaults to the optional variables', () => {
  expect(parseEnvironment(REQUIRED_VARIABLES)).toMatchObject({ TRUST_PROXY: 0, LOCATION_RETENTION_DAYS: 90 });
});

test.for(Object.keys(REQUIRED_VARIABLES))('names %s when it is missing', (name) => {
  expect(() => parseEnvironment({ ...REQUIRED_VARIABLES, [name]: undefined })).toThrow(name);
});

test.for([
  ['DATABASE_URL', 'mysql://localhost/waypost'],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['AUTH_SECRET', 'short'],
  ['SMTP_URL', 'https://localhost'],
  ['MAIL_FROM', 'Waypost'],
  ['PUSH_GATEWAY_URL', 'gateway'],
  ['LOCATION_RETENTION_DAYS', '0'],
])('names %s when its value is %s', ([name = '', value]) => {
  expect(() => parseEnvironment({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
});

test('omits the value of an invalid secret from the message', () => {
  expect(() => parseEnvironment({ ...REQUIRED_VARIABLES, AUTH_SECRET: 'hunter2' })).toThrow(
    /^AUTH_SECRET must have at least \d+ characters$/,
  );
});
