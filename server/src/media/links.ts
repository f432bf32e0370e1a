import { createHmac, timingSafeEqual } from 'node:crypto';
import { DAY } from '../adapters/clock';
import type { Context } from '../context';

function sign(ctx: Context, name: string, expires: string): string {
  return createHmac('sha256', ctx.signingKey).update(`${name}:${expires}`).digest('base64url');
}

/** For profile photos and news images. */
export function openMediaUrl(ctx: Context, name: string): string {
  return `${ctx.publicUrl()}/api/media/${name}`;
}

/** Lasts 24 to 48 hours, and is the same all day so that browsers can cache it. */
export function signedMediaUrl(ctx: Context, name: string): string {
  const expires = String((Math.floor(ctx.clock.now() / DAY) + 2) * DAY);
  return `${openMediaUrl(ctx, name)}?expires=${expires}&signature=${sign(ctx, name, expires)}`;
}

export function isSigned(
  ctx: Context,
  name: string,
  { expires = '', signature = '' }: { expires?: string; signature?: string },
): boolean {
  const [given, expected] = [Buffer.from(signature), Buffer.from(sign(ctx, name, expires))];
  return given.length === expected.length && timingSafeEqual(given, expected) && ctx.clock.now() < Number(expires);
}
