import type { Tray } from './tray';

/** In a browser, the bell's badge is all there is. */
export async function openTray(): Promise<Tray> {
  return { show: async () => {}, close: async () => {} };
}
