export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
