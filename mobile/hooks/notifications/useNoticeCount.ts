export function useNoticeCount(): number {
  return 0;
}
