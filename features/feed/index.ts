export { LiveMark } from './components/LiveMark';
export { FeedScreen } from './FeedScreen';
