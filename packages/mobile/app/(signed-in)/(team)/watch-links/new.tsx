export { NewWatchLinkScreen as default } from '../../../../src/components/watch/NewWatchLinkScreen';
