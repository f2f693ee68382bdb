import { createEmitter } from './emitter';

export function createFakeUrlSource(initialUrl: string | undefined) {
  const urls = createEmitter<string>();
  return {
    getInitialUrl: async () => initialUrl ?? null,
    onOpenUrl: urls.subscribe,
    /** Acts as a tap on a link or a notification while the app is running. */
    openUrl: urls.emit,
  };
}
