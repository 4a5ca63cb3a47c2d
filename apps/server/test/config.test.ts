import { describe, expect, it } from 'vitest';
import { ConfigError, parseConfig } from '../src/config';

const requiredVariables = {
  DATABASE_URL: 'postgres://localhost/messenger',
  TOKEN_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'codes@example.com',
};

describe('parseConfig', () => {
  it('applies the defaults', () => {
    expect(parseConfig(requiredVariables)).toMatchObject({
      PORT: 3000,
      RATE_LIMIT_MULTIPLIER: 1,
      LOG_LEVEL: 'info',
    });
  });

  it('converts PORT to a number', () => {
    expect(parseConfig({ ...requiredVariables, PORT: '8080' }).PORT).toBe(8080);
  });

  it('treats an empty variable as unset', () => {
    expect(parseConfig({ ...requiredVariables, PORT: '' }).PORT).toBe(3000);
  });

  it('throws a ConfigError for an invalid environment', () => {
    expect(() => parseConfig({})).toThrow(ConfigError);
  });

  it.each(Object.keys(requiredVariables))('names %s when it is missing', (name) => {
    expect(() => parseConfig({ ...requiredVariables, [name]: undefined })).toThrow(name);
  });

  it.each([
    ['PORT', '65536'],
    ['PORT', 'http'],
    ['DATABASE_URL', 'mysql://localhost/messenger'],
    ['TOKEN_SECRET', 'short'],
    ['SMTP_URL', 'localhost'],
    ['RATE_LIMIT_MULTIPLIER', '0'],
    ['LOG_LEVEL', 'verbose'],
    ['REDIS_URL', 'localhost:6379'],
    ['S3_BUCKET', 'bucket-without-credentials'],
    ['TRUSTED_PROXIES', 'true'],
    ['METRICS_PORT', 'yes'],
  ])('names %s when it is %j', (name, value) => {
    expect(() => parseConfig({ ...requiredVariables, [name]: value })).toThrow(name);
  });
});
