import { Children, useEffect, useState } from 'react';
import { Text, View } from 'react-native';
import { FlexWidget, TextWidget } from 'react-native-android-widget';
import { loadIconFont } from '../../common/components/Icon.js';
import { AndroidWidget } from '../../widget/components/AndroidWidget.js';
import { createWidgetModel } from '../../widget/rules/widgetModel.js';
import { watchWidgetContext } from '../fakes/fakeWidget.js';

function convertSize(size) {
  return size === 'match_parent' ? '100%' : size;
}

function convertStyle({ width, height, flexGap, fontFamily, ...style }) {
  return {
    ...style,
    width: convertSize(width),
    height: convertSize(height),
    gap: flexGap,
    ...(fontFamily && { fontFamily: fontFamily.toLowerCase(), flexShrink: 0 }),
  };
}

/** Replaces the Android widget primitives under `element` with views that a browser can draw. */
function convertElement({ type, props }) {
  if (type === TextWidget) {
    return (
      <Text numberOfLines={props.maxLines} style={convertStyle(props.style)}>
        {props.text}
      </Text>
    );
  }
  if (type !== FlexWidget) return convertElement(type(props));
  return (
    <View style={convertStyle(props.style)}>
      {Children.map(props.children, (child) => child && convertElement(child))}
    </View>
  );
}

/** Draws the Android widget's layout with what the app in the iframe last published. */
export function WidgetPreview({ width, height }) {
  const [{ context, now }, setUpdate] = useState(() => ({ context: null, now: new Date() }));

  useEffect(() => {
    loadIconFont();
    return watchWidgetContext((nextContext) =>
      setUpdate({ context: nextContext, now: new Date() }),
    );
  }, []);

  const model = createWidgetModel(context, now);
  return (
    <View role="region" aria-label="Home Screen widget" style={{ width, height }}>
      {convertElement(<AndroidWidget model={model} now={now} width={width} height={height} />)}
    </View>
  );
}
