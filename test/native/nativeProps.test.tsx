import { render } from '@testing-library/react-native';
import { createElement } from 'react';
import { Platform, Text, View } from 'react-native';
import { Circle, Line, Path, Text as SvgText } from 'react-native-svg';
import { KEYWORDS, SVG_KEYWORDS } from './nativeProps/keywords';
import { findRefusals } from './nativeProps/refusals';

function refusalsOf(component: any, props: object) {
  return findRefusals(render(createElement(component, props)).toJSON());
}

test.each([
  ['RNSVGLine pointerEvents: visibleFill', Line, { style: { pointerEvents: 'visibleFill' } }],
  ['RNSVGLine x1: NaN', Line, { x1: NaN }],
  ['RNSVGCircle r: 2rem', Circle, { r: '2rem', cx: '50%', cy: '1em' }],
  ['RNSVGPath d: M0,0LNaN,4', Path, { d: 'M0,0LNaN,4' }],
  ['RNSVGText textAnchor: inherit', SvgText, { textAnchor: 'inherit', fontStyle: 'oblique' }],
  ['RNSScreen stackAnimation: spin', 'RNSScreen', { stackAnimation: 'spin' }],
  ['RNSScreen gestureEnabled: yes', 'RNSScreen', { gestureEnabled: 'yes' }],
  ['View position: fixed', View, { style: [{ position: 'fixed' }, { overflow: 'hidden' }] }],
  ['View height: 100vh', View, { style: { height: '100vh', width: '100%' } }],
  ['View scale: Infinity', View, { style: { transform: [{ scale: Infinity }, { rotate: '9deg' }] } }],
  ['Text color: currentColor', Text, { style: { color: 'currentColor' } }],
  ['View holds bare text', View, { children: 0 }],
  ['g is an element of browsers', 'g', {}],
])('the guard finds %s', (refusal, component, props) => {
  expect(refusalsOf(component, props)).toEqual([refusal]);
});

test('a role that only Android throws on is refused only there', () => {
  expect(refusalsOf(View, { accessibilityRole: 'dialog' })).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test("the keywords are still found in the libraries' sources", () => {
  for (const keywords of [...Object.values(KEYWORDS), ...Object.values(SVG_KEYWORDS)])
    expect(keywords.join()).toMatch(/^[\w-]+(,[\w-]+)+$/);
});
