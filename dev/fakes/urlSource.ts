import { createEmitter } from './emitter';

export function createFakeUrlSource(initialUrl: string | undefined) {
  const urls = createEmitter<string>();
  let pendingUrl = initialUrl ?? null;
  let hasStarted = false;

  return {
    async getInitialUrl() {
      const url = pendingUrl;
      pendingUrl = null;
      hasStarted = true;
      return url;
    },
    onOpenUrl: urls.subscribe,
    /** Acts as a tap on a link or a notification. Before the app has started, it is the initial URL. */
    openUrl(url: string) {
      if (hasStarted) urls.emit(url);
      else pendingUrl = url;
    },
  };
}
