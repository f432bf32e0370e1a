import { disk } from './fileSystem';
import { library } from './imagePicker';

// Whatever is saved holds this small JPEG, so that the real server accepts it.
const JPEG = Buffer.from(
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAf/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAABv/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AJkAVjz/2Q==',
  'base64',
);

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };
/** The size and format of each image that the app has saved. */
export const savedImages: { width: number; height: number; format: string }[] = [];

export const ImageManipulator = {
  manipulate(source: string) {
    let { width, height } = library.get(source);
    return {
      resize(size) {
        const scale = size.width ? size.width / width : size.height / height;
        [width, height] = [Math.round(width * scale), Math.round(height * scale)];
      },
      async renderAsync() {
        if (!width) throw new Error('Could not load the image');
        const size = { width, height };
        return {
          ...size,
          async saveAsync({ format }) {
            const uri = `file:///cache/${savedImages.push({ ...size, format })}.jpg`;
            disk.set(uri, JPEG);
            return { ...size, uri };
          },
        };
      },
    };
  },
};
