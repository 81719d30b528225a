export { OutsideOutingScreen as default } from '../../../../../src/components/pitching/OutsideOutingScreen';
