import { Platform } from 'react-native';
import { deviceNotation } from '../../services/platform/deviceNotation';

jest.mock('expo-localization', () => ({ getLocales: () => [{ decimalSeparator: ',' }] }));

test('an iPhone in US English whose keypad has a comma reads it as the decimal mark', () => {
  expect(deviceNotation('en-US')).toEqual({
    decimalMark: Platform.OS === 'ios' ? ',' : '.',
    dateOrder: 'mdy',
  });
});
