import { useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Scrolls a form to its topmost invalid field. `contentRef` goes on the view that holds the fields,
 * and `registerFields(...names)` returns the ref of the view that shows those fields.
 */
export function useErrorScroll() {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const viewsByFieldNameRef = useRef(new Map());

  function registerFields(...fieldNames) {
    return (view) => fieldNames.forEach((name) => viewsByFieldNameRef.current.set(name, view));
  }

  function measureOffset(view) {
    return new Promise((resolve) => view.measureLayout(contentRef.current, (_x, y) => resolve(y)));
  }

  function scrollToFirstError(errors) {
    // iOS has no live regions, so VoiceOver would give no sign that the form was refused.
    const messages = Object.values(errors).map(({ message }) => message);
    AccessibilityInfo.announceForAccessibility(messages.join(' '));
    const views = Object.keys(errors).map((name) => viewsByFieldNameRef.current.get(name));
    Promise.all(views.map(measureOffset)).then((offsets) =>
      scrollViewRef.current?.scrollTo({ y: Math.min(...offsets) }),
    );
  }

  return { scrollViewRef, contentRef, registerFields, scrollToFirstError };
}
