import { runInNewContext } from 'node:vm';

const textsIn = (node) =>
  [node].flat(Infinity).flatMap((it) => {
    if (typeof it === 'string') return it;
    return it.props.text ?? textsIn(it.children ?? it.props.children ?? []);
  });

/** Runs the layout's text as iOS does: alone, with SwiftUI's names and none of the app's. */
export function drawOnIos(layout, props, environment) {
  const element = (type, props) => ({ type, props });
  const views = Object.keys(require('@expo/ui/swift-ui')).map((name) => [name, name]);
  const globals = { ...Object.fromEntries(views), ...require('@expo/ui/swift-ui/modifiers') };
  const jsx = { _jsx: element, _jsxs: element, _jsxDEV: element, _jsxFileName: '' };
  return runInNewContext(`(${layout})`, { ...globals, ...jsx })(props, environment);
}

/** What the home screen shows now. */
export function widgetOn({ os, widget }, colorScheme = 'light', widgetFamily = 'systemSmall') {
  if (os === 'android') {
    const root = widget[colorScheme];
    const { clickAction, clickActionData, backgroundColor } = root.props;
    const link = clickAction === 'OPEN_URI' && clickActionData.uri;
    return { texts: textsIn(root), link, background: backgroundColor };
  }
  const { props } = widget.timeline.findLast(({ timestamp }) => timestamp <= Date.now());
  const environment = { colorScheme, widgetFamily, widgetContentMargins: {} };
  const root = drawOnIos(widget.layout, props, environment);
  const modifier = (name) => root.props.modifiers.find(({ $type }) => $type === name);
  return {
    texts: textsIn(root),
    link: modifier('widgetURL').url,
    background: modifier('containerBackground').style.color,
  };
}
