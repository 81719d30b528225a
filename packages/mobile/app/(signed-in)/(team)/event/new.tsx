export { NewEventScreen as default } from '../../../../src/components/schedule/NewEventScreen';
