import { Platform } from 'react-native';
import { cppValues, enumValues } from './nativeSource';

const view = (type: string) => cppValues('components/view/conversions.h', type);
const access = (type: string) => cppValues('components/view/accessibilityPropsConversions.h', type);
const text = (type: string) => cppValues('attributedstring/conversions.h', type);
const iosInput = (type: string) =>
  cppValues('components/textinput/platform/ios/react/renderer/components/iostextinput/conversions.h', type);
const svgText = (name: string) =>
  enumValues('react-native-svg/android/src/main/java/com/horcrux/svg/TextProperties.java', name);
const androidRoles = enumValues(
  'react-native/ReactAndroid/src/main/java/com/facebook/react/uimanager/ReactAccessibilityDelegate.kt',
  'AccessibilityRole',
);

/** What the native code converts, for the props and styles that have no spec, or whose spec only says "string". */
export const KEYWORDS: Record<string, string[]> = {
  pointerEvents: view('PointerEventsMode'),
  backfaceVisibility: view('BackfaceVisibility'),
  borderStyle: view('BorderStyle'),
  outlineStyle: view('OutlineStyle'),
  cursor: view('Cursor'),
  position: view('yoga::PositionType'),
  display: view('yoga::Display'),
  overflow: view('yoga::Overflow'),
  flexDirection: view('yoga::FlexDirection'),
  flexWrap: view('yoga::Wrap'),
  justifyContent: view('yoga::Justify'),
  alignContent: view('yoga::Align'),
  alignItems: view('yoga::Align'),
  alignSelf: view('yoga::Align'),
  role: access('Role'),
  importantForAccessibility: access('ImportantForAccessibility'),
  accessibilityLiveRegion: access('AccessibilityLiveRegion'),
  ellipsizeMode: text('EllipsizeMode'),
  fontStyle: text('FontStyle'),
  fontWeight: text('FontWeight'),
  textAlign: text('TextAlignment'),
  textAlignVertical: text('TextAlignmentVertical'),
  textDecorationLine: text('TextDecorationLineType'),
  textTransform: text('TextTransform'),
  keyboardDismissMode: cppValues('components/scrollview/conversions.h', 'ScrollViewKeyboardDismissMode'),
  submitBehavior: cppValues('components/textinput/baseConversions.h', 'SubmitBehavior'),
  ...Platform.select<object>({
    ios: {
      autoCapitalize: iosInput('AutocapitalizationType'),
      keyboardAppearance: iosInput('KeyboardAppearance'),
      keyboardType: iosInput('KeyboardType'),
      returnKeyType: iosInput('ReturnKeyType'),
    },
    android: { accessibilityRole: androidRoles.map((role) => role.toLowerCase()) },
  }),
};

export const SVG_KEYWORDS: Record<string, string[]> = {
  ...KEYWORDS,
  alignmentBaseline: svgText('AlignmentBaseline'),
  fontStyle: svgText('FontStyle'),
  fontVariantLigatures: svgText('FontVariantLigatures'),
  fontWeight: svgText('FontWeight'),
  lengthAdjust: svgText('TextLengthAdjust'),
  textAnchor: svgText('TextAnchor'),
  textDecoration: svgText('TextDecoration'),
};
