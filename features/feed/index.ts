export { LiveMark } from './components/LiveMark';
