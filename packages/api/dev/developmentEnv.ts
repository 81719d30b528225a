import path from 'node:path';
import { PACKAGE_DIRECTORY } from '../src/packageDirectory';
import { DEVELOPMENT_DATABASE_URL } from './databases';

/** Settings for development and tests. Production has no defaults for these. */
export const DEVELOPMENT_ENV = {
    DATABASE_URL: DEVELOPMENT_DATABASE_URL,
    PUBLIC_URL: `http://localhost:${process.env.PORT || 4000}`,
    SIGNING_SECRET: 'development-signing-secret-0123456789',
    SMTP_URL: 'smtp://localhost:1025',
    MAIL_FROM: 'Homestand <no-reply@homestand.test>',
    SMS_GATEWAY_DOMAIN: 'sms.homestand.test',
    MEDIA_DIRECTORY: path.join(PACKAGE_DIRECTORY, '.data/media'),
    LOG_LEVEL: 'warn',
};
