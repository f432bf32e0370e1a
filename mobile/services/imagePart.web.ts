export async function imagePart(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
