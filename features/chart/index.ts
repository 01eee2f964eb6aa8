export { ChartCapture } from './ChartCapture';
export { ChartPanel } from './ChartPanel';
export { ChartSettings } from './ChartSettings';
