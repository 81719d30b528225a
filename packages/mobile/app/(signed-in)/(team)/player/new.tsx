export { PlayerForm as default } from '../../../../src/components/roster/PlayerForm';
