import { createEmitter } from './emitter';

export function createFakeUrlSource(initialUrl: string | undefined) {
  const urls = createEmitter<string>();
  const initialUrls = [initialUrl];
  return {
    getInitialUrl: async () => initialUrls.pop() ?? null,
    onOpenUrl: urls.subscribe,
    /** Acts as a tap on a link or a notification while the app is running. */
    openUrl: urls.emit,
  };
}
