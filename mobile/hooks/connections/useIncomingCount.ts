export function useIncomingCount(): number {
  return 0;
}
