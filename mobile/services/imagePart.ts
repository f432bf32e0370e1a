/** React Native's FormData streams a file from an object of this shape. */
export async function imagePart(uri: string): Promise<Blob> {
  return { uri, name: 'image.jpg', type: 'image/jpeg' } as unknown as Blob;
}
