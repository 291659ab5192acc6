import { createWidgetContext } from '../../widget/rules/widgetModel.js';
import { CHICAGO, createHours, createMembership, createMuseum } from './fixtures.js';

/** Returns the widget context of a NARM member beside one museum that opens daily, 10 AM to 5 PM. */
export function createMemberContext(overrides = {}) {
  return createWidgetContext({
    museums: [createMuseum({ hours: createHours() })],
    location: CHICAGO,
    memberships: [createMembership()],
    units: 'mi',
    ...overrides,
  });
}

/** Returns `node` and its descendants from an iOS (`props.children`) or Android (`children`) tree. */
export function flattenWidgetTree(node) {
  if (!node?.type) return [];
  return [node, ...[node.children ?? node.props.children].flat().flatMap(flattenWidgetTree)];
}

/** Returns the text of a rendered widget in reading order, without icon glyphs. */
export function getWidgetTexts(tree) {
  return flattenWidgetTree(tree)
    .filter(({ props }) => props.text && !props.fontFamily)
    .map(({ props }) => props.text);
}
