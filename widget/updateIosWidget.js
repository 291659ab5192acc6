import { createWidget } from 'expo-widgets';
import { IosWidget } from './components/IosWidget.js';
import { createIosWidgetProps } from './rules/iosWidgetProps.js';
import { createWidgetTimeline } from './rules/timeline.js';
import { WIDGET_NAME } from './rules/widgetConfig.js';

const widget = createWidget(WIDGET_NAME, IosWidget);

export function updateIosWidget(context) {
  const entries = createWidgetTimeline(context, new Date());
  widget.updateTimeline(
    entries.map(({ date, model }) => ({ date, props: createIosWidgetProps(model) })),
  );
}
