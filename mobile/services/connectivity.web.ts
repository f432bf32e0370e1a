import { onlineManager } from '@tanstack/react-query';

export function watchConnectivity(): void {
  onlineManager.setOnline(navigator.onLine);
  // The query library hears the browser's events by itself, but only while something subscribes.
  onlineManager.subscribe(() => {});
}
