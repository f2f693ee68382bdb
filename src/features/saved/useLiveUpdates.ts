export function useLiveUpdates(_productIds: string[], _onChange: () => void): void {}
