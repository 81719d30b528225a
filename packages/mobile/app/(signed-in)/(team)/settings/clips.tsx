export { ClipSettingsScreen as default } from '../../../../src/components/streaming/ClipSettingsScreen';
