import { mediaApi } from '@textile/contract';
import { imagePart } from '@/services/imagePart';
import { call } from './client';

/** Uploads a JPEG from the device, and returns the link to attach. */
export async function uploadImage(uri: string, signal?: AbortSignal): Promise<string> {
  const data = new FormData();
  data.append('file', await imagePart(uri), 'image.jpg');
  const { url } = await call(mediaApi.upload, undefined, {
    data,
    signal,
    timeout: 120_000,
    headers: { 'Content-Type': 'multipart/form-data' },
  });
  return url;
}
