const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Exponential, with jitter so that phones do not all return at once after a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Calls `onChange` when an offer of `productIds` changed, or may have during a disconnection. */
export function openLiveConnection(apiUrl: string, productIds: string[], onChange: () => void) {
  const url = `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`;
  let socket: WebSocket | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function close() {
    clearTimeout(reconnectTimer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function connect({ isReconnection }: { isReconnection: boolean }) {
    close();
    // The server's first message confirms the subscription, and each later one is a change.
    let isSubscribed = false;
    socket = new WebSocket(url);
    socket.onopen = () => socket?.send(JSON.stringify({ productIds }));
    socket.onmessage = () => {
      if (isSubscribed || isReconnection) onChange();
      isSubscribed = true;
      failureCount = 0;
    };
    socket.onclose = () => {
      reconnectTimer = setTimeout(reconnect, getReconnectDelayMs(failureCount));
      failureCount += 1;
    };
  }

  function reconnect() {
    connect({ isReconnection: true });
  }

  connect({ isReconnection: false });
  return { close, reconnect };
}
