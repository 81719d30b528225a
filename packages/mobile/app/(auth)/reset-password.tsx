export { PasswordResetScreen as default } from '../../src/components/auth/PasswordResetScreen';
