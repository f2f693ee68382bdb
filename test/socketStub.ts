/** Replaces the global `WebSocket`. A test plays the server through the handlers. */
export class SocketStub {
  static instances: SocketStub[] = [];

  readonly sentMessages: unknown[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: (() => void) | null = null;

  constructor(readonly url: string) {
    SocketStub.instances.push(this);
  }

  static install(): void {
    SocketStub.instances = [];
    Object.assign(globalThis, { WebSocket: SocketStub });
  }

  static getLatest(): SocketStub {
    const socket = SocketStub.instances.at(-1);
    if (!socket) throw new Error('No WebSocket was opened');
    return socket;
  }

  send(message: string): void {
    this.sentMessages.push(JSON.parse(message));
  }

  close(): void {
    this.isClosed = true;
  }

  acceptSubscription(): void {
    this.onopen?.();
    this.onmessage?.({ data: JSON.stringify({ type: 'subscribed' }) });
  }

  reportChange(): void {
    this.onmessage?.({ data: JSON.stringify({ type: 'changed' }) });
  }
}
