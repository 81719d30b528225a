export { EventScreen as default } from '../../../../../src/components/schedule/EventScreen';
