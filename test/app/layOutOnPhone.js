import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Align, Edge, Errata, FlexDirection, Gutter, loadYoga } from 'yoga-layout/load';

const SETTERS = {
  alignSelf: (node, value) => value === 'center' && node.setAlignSelf(Align.Center),
  flex: (node, value) => node.setFlex(value),
  flexGrow: (node, value) => node.setFlexGrow(value),
  flexShrink: (node, value) => node.setFlexShrink(value),
  flexDirection: (node, value) => value === 'row' && node.setFlexDirection(FlexDirection.Row),
  gap: (node, value) => node.setGap(Gutter.All, value),
  height: (node, value) => node.setHeight(value),
  minHeight: (node, value) => node.setMinHeight(value),
  minWidth: (node, value) => node.setMinWidth(value),
  marginBottom: (node, value) => node.setMargin(Edge.Bottom, value),
  borderWidth: (node, value) => node.setBorder(Edge.All, value),
};

/**
 * Lays out what is rendered with a phone's engine, which departs from CSS as React Native sets it up.
 * It reads only the styles above, and measures no text. Gives a function from an element to its box.
 */
export async function layOutOnPhone(width, height) {
  const Yoga = await loadYoga();
  const config = Yoga.Config.create();
  config.setErrata(Errata.All);
  const nodes = new Map();

  function add(element, parent) {
    if (typeof element === 'string') return;
    if (typeof element.type === 'string') {
      const node = Yoga.Node.create(config);
      const style = StyleSheet.flatten(element.props.style) ?? {};
      Object.entries(style).forEach(([name, value]) => SETTERS[name]?.(node, value));
      parent.insertChild(node, parent.getChildCount());
      nodes.set(element, node);
    }
    element.children.forEach((child) => add(child, nodes.get(element) ?? parent));
  }

  const root = Yoga.Node.create(config);
  add(screen.root, root);
  root.calculateLayout(width, height);
  return (element) => nodes.get(element).getComputedLayout();
}
