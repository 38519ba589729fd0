import sharp from 'sharp';

export const jpeg = (width = 32, height = 24) =>
  sharp({create: {width, height, channels: 3, background: 'teal'}})
    .jpeg()
    .toBuffer();
