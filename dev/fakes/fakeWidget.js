const CHANNEL_NAME = 'widget';
const channel = new BroadcastChannel(CHANNEL_NAME);

/** Sends `context` from the phone's iframe to the widget preview beside it. */
export async function updateWidget(context) {
  channel.postMessage(context);
}

/** Calls `listener` with each `context` given to `updateWidget`. Returns the unsubscriber. */
export function watchWidgetContext(listener) {
  const receiver = new BroadcastChannel(CHANNEL_NAME);
  receiver.onmessage = ({ data }) => listener(data);
  return () => receiver.close();
}
