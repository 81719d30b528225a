export { BroadcastScreen as default } from '../../../../../src/components/streaming/BroadcastScreen';
