/** Lets pending input events and renders run before a long task continues. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
