// Stands in for expo-image-manipulator's chain of calls, and does the real resizing with sharp.
import sharp from 'sharp';

const release = () => {};

export const SaveFormat = { PNG: 'png' };

export const ImageManipulator = {
  manipulate(uri) {
    let pipeline = sharp(Buffer.from(uri.split(',')[1], 'base64')).rotate();
    return {
      release,
      resize({ width, height }) {
        pipeline = pipeline.resize(width, height, { fit: 'fill' });
        return this;
      },
      async renderAsync() {
        const { data, info } = await pipeline.clone().png().toBuffer({ resolveWithObject: true });
        const size = { width: info.width, height: info.height };
        const base64 = data.toString('base64');
        return {
          ...size,
          release,
          saveAsync: async () => ({ ...size, base64, uri: `data:image/png;base64,${base64}` }),
        };
      },
    };
  },
};
