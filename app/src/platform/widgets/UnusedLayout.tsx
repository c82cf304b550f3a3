/** `createWidget` requires a layout. This one is never drawn, because the widget's views are in app/ios-widget. */
export function UnusedLayout() {
  'widget';
  return <></>;
}
