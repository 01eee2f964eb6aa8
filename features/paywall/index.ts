export { LapseNotice } from './components/LapseNotice';
export { PaywallScreen } from './PaywallScreen';
export { SubscriptionWatcher } from './SubscriptionWatcher';
