export { WatchLinksScreen as default } from '../../../../src/components/watch/WatchLinksScreen';
