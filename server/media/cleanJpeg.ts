import {Mutex} from 'async-mutex';
import sharp from 'sharp';
import {photoLongEdgePx, photoQualityPct} from '../../models';
import {Refusal} from '../http/refusal';

/** Our choice: within these, decoding takes under 300 MB. */
const maxEdgePx = 16_384;
const maxMegapixels = 50;
/** Such an image is decoded whole, at up to 8 bytes a pixel, and not line by line. */
const maxProgressiveMegapixels = 16;

// No other decoder ever sees an upload.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map(
    format => `VipsForeignLoad${format}Buffer`,
  ),
});
// No upload is decoded twice, so a cache would only hold memory.
sharp.cache(false);

const decoding = new Mutex();

const refuseAsNoImage = (): never => {
  throw new Refusal(415, 'notAnImage', 'Send a whole JPEG, PNG or WebP');
};

/** Reads only the header. */
const checkPixels = async (upload: Buffer): Promise<void> => {
  const {width, height, isProgressive} = await sharp(upload, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(refuseAsNoImage);
  if (Math.max(width, height) > maxEdgePx) {
    throw new Refusal(413, 'tooLarge', `Over ${maxEdgePx} pixels on one side`);
  }
  const most = isProgressive ? maxProgressiveMegapixels : maxMegapixels;
  if (width * height > most * 1e6) {
    const kind = isProgressive ? ' in a progressive or interlaced image' : '';
    throw new Refusal(413, 'tooLarge', `Over ${most} megapixels${kind}`);
  }
};

/** Encoding it afresh proves that it is an image, and drops its metadata. */
export const asCleanJpeg = async (upload: Buffer): Promise<Buffer> => {
  await checkPixels(upload);
  return decoding.runExclusive(() =>
    sharp(upload)
      .rotate()
      .resize(photoLongEdgePx, photoLongEdgePx, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .jpeg({quality: photoQualityPct})
      .toBuffer()
      .catch(refuseAsNoImage),
  );
};
