import {isHiddenFromAccessibility, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {getContrastRatio, MIN_TEXT_CONTRAST} from './contrast';
import {CONTROL_ROLE} from './interactions';

// Icons are text too, but their glyphs are private-use characters.
const READABLE_TEXT = /[\p{L}\p{N}]/u;

function isHostElement(element) {
  return typeof element.type === 'string';
}

function isControl(element) {
  return isHostElement(element) && (element.type === 'TextInput' || element.props.onClick || element.props.onPress);
}

function getStyle(element) {
  return (isHostElement(element) && StyleSheet.flatten(element.props.style)) || {};
}

/** An absolutely positioned first child, as in a calendar cell, is drawn behind its siblings. */
function getBackgroundColor(element) {
  const layerStyle = StyleSheet.flatten(element.children[0]?.props?.style);
  const color =
    (layerStyle?.position === 'absolute' && layerStyle.backgroundColor) || getStyle(element).backgroundColor;
  return color && color !== 'transparent' ? color : getBackgroundColor(element.parent);
}

/** Lists the controls on the screen that lack a role or a name. A text input has its role from the platform. */
export function listControlViolations() {
  const controls = screen.UNSAFE_root.findAll(isControl).filter((element) => !isHiddenFromAccessibility(element));
  if (controls.length === 0) {
    throw new Error('The screen has no control to audit');
  }
  return controls
    .map(({type, props}) => ({
      type,
      role: props.role ?? props.accessibilityRole,
      name: props['aria-label'] ?? props.accessibilityLabel,
    }))
    .filter(({type, role, name}) => !name?.trim() || (type !== 'TextInput' && !CONTROL_ROLE.test(role)));
}

/** Lists the texts on the screen whose contrast with the nearest background is below MIN_TEXT_CONTRAST. */
export function listContrastViolations() {
  const hasContrast = ({color, backgroundColor}) => getContrastRatio(color, backgroundColor) >= MIN_TEXT_CONTRAST;
  return screen
    .getAllByText(READABLE_TEXT)
    .map((element) => ({
      text: String(element.props.children),
      color: StyleSheet.flatten(element.props.style).color,
      backgroundColor: getBackgroundColor(element),
    }))
    .filter((text) => !hasContrast(text));
}
