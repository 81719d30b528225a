export { PhoneSignInScreen as default } from '../../src/components/auth/PhoneSignInScreen';
