import { DevSettings, Platform } from 'react-native';
import type { TextStore } from '../../services/session/appServices';
import { PURCHASE_RESULTS, RESULT_KEY } from './standIn';

/** Lets a developer say how purchases end: `?purchase=pending` in a browser, the developer menu on a phone. */
export function offerResultControls(preferences: TextStore): void {
  if (Platform.OS === 'web') {
    const result = new URLSearchParams(location.search).get('purchase');
    if (result) preferences.set(RESULT_KEY, result);
    return;
  }
  for (const result of PURCHASE_RESULTS)
    DevSettings.addMenuItem(`Purchases: ${result}`, () => preferences.set(RESULT_KEY, result));
}
