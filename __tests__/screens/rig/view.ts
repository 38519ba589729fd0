// What a diver can see and touch, read from the rendered tree in one pass.
// The library's role queries would take most of a run's time.
import {screen} from '@testing-library/react-native/pure';
import {StyleSheet} from 'react-native';
import {light} from '../../../stylesheets/palette';

const colours = {
  [light.success]: 'green',
  [light.caution]: 'amber',
  [light.danger]: 'red',
};

const plain = text => text?.replace(/\s/g, ' ');

const wordsOf = host =>
  typeof host === 'string' ? host : (host.children ?? []).map(wordsOf).join('');

/**
 * Every part has `texts`, each {text, colour}, and `parts`: all that lie within it and
 * have a role, a label or a testID. `screen` is the props of the screen that is on top.
 */
export const readView = () => {
  const view = {texts: [], parts: [], screen: null};
  const visit = (host, holders, scrollArea) => {
    const {type, props, children} = host;
    if (typeof host === 'string') {
      throw new Error(`"${host}" is outside a Text, which crashes a phone`);
    }
    if (props['aria-hidden']) {
      return;
    }
    if (type === 'RNSScreen' && props.onHeaderBackButtonClicked) {
      view.screen = props;
      view.id = props.screenId;
      [view.name] = view.id.split('-');
    }
    const role = {TextInput: 'field', Modal: 'sheet'}[type] ?? props.role;
    const label = plain(props['aria-label'] ?? props.accessibilityLabel);
    let within = holders;
    if (role || label || props.testID) {
      const {checked, disabled, expanded} = props.accessibilityState ?? {};
      const part = {role, label, checked, disabled, expanded, props};
      Object.assign(part, {testID: props.testID, texts: [], parts: []});
      const group = holders.findLast(holder => holder.role?.endsWith('group'));
      part.group = group?.label;
      part.first = group?.parts.length === 0;
      view.sheet = role === 'sheet' ? part : view.sheet;
      holders.forEach(holder => holder.parts.push(part));
      within = [...holders, part];
    }
    if (type === 'Text') {
      const colour = colours[StyleSheet.flatten(props.style)?.color];
      const line = {text: plain(wordsOf(host)), colour, scrollArea};
      within.forEach(holder => holder.texts.push(line));
    } else {
      const area = type === 'RCTScrollView' ? Symbol(type) : scrollArea;
      children?.forEach(child => visit(child, within, area));
    }
  };
  [screen.toJSON()].flat().forEach(host => visit(host, [view]));
  view.parts.forEach(part => (part.name = part.label ?? part.texts[0]?.text));
  return view;
};

export const linesOf = part => part.texts.map(({text}) => text);

export const controlsOf = view =>
  (view.sheet ?? view).parts.filter(
    ({props, disabled, name}) => props.onClick && !disabled && name,
  );

export const fieldsOf = view =>
  (view.sheet ?? view).parts.filter(({role}) => role === 'field');

/** The last with this name, since a sheet lies last. Failing that, one whose name begins so. */
export const named = (parts, name) =>
  parts.findLast(part => part.name === name) ??
  parts.findLast(part => part.name?.startsWith(name));
