export { ChartPanel } from './ChartPanel';
export { ChartSettings } from './ChartSettings';
