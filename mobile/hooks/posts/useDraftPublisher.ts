export function useDraftPublisher(): void {}
