import path from 'node:path';
import dotenv from 'dotenv';
import { cleanEnv, makeValidator, num, port, str, url } from 'envalid';

const MIN_SECRET_LENGTH = 32;

const secret = makeValidator((value) => {
  if (value.length < MIN_SECRET_LENGTH) {
    throw new Error(`Expected at least ${MIN_SECRET_LENGTH} characters`);
  }
  return value;
});

dotenv.config({ path: new URL('../.env', import.meta.url), quiet: true });

const env = cleanEnv(process.env, {
  DATABASE_URL: url({ desc: 'mysql://user:password@host:3306/database' }),
  PORT: port({ desc: 'The port to listen on' }),
  PUBLIC_URL: url({ desc: 'The address at which phones reach this server' }),
  AUTH_SECRET: secret({ desc: 'The key that hashes sign-in codes' }),
  SMTP_URL: url({ desc: 'smtps://user:password@host' }),
  MAIL_FROM: str({ desc: 'The sender address of e-mails' }),
  MEDIA_DIRECTORY: str({ desc: 'The directory that stores uploads' }),
  REDIS_URL: url({ default: undefined }),
  TRUST_PROXY: num({ default: 0 }),
  LOG_LEVEL: str({ default: 'info' }),
  FFMPEG_PATH: str({ default: 'ffmpeg' }),
  FFPROBE_PATH: str({ default: 'ffprobe' }),
  JOB_INTERVAL_SECONDS: num({ default: 5 }),
  CODES_PER_CONTACT_PER_HOUR: num({ default: 5 }),
  CODES_PER_IP_PER_HOUR: num({ default: 30 }),
  WRITES_PER_MINUTE: num({ default: 120 }),
});

export const config = {
  databaseUrl: env.DATABASE_URL,
  port: env.PORT,
  publicUrl: env.PUBLIC_URL.replace(/\/$/, ''),
  authSecret: env.AUTH_SECRET,
  smtpUrl: env.SMTP_URL,
  mailFrom: env.MAIL_FROM,
  mediaDirectory: path.resolve(env.MEDIA_DIRECTORY),
  redisUrl: env.REDIS_URL,
  trustedProxyCount: env.TRUST_PROXY,
  logLevel: env.LOG_LEVEL,
  ffmpegPath: env.FFMPEG_PATH,
  ffprobePath: env.FFPROBE_PATH,
  jobIntervalSeconds: env.JOB_INTERVAL_SECONDS,
  codesPerContactPerHour: env.CODES_PER_CONTACT_PER_HOUR,
  codesPerIpPerHour: env.CODES_PER_IP_PER_HOUR,
  writesPerMinute: env.WRITES_PER_MINUTE,
};
