export function useNoticeEvents(): void {}
