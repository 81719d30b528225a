export { PlayEditorScreen as default } from '../../../../../../src/components/live/correction/PlayEditorScreen';
