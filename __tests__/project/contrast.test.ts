import {dark, light} from '../../stylesheets/palette';

const luminance = colour =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, channel) => {
    const level =
      parseInt(colour.slice(1 + channel * 2, 3 + channel * 2), 16) / 255;
    return (
      sum +
      weight *
        (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4)
    );
  }, 0);

const contrast = (a, b) =>
  (Math.max(luminance(a), luminance(b)) + 0.05) /
  (Math.min(luminance(a), luminance(b)) + 0.05);

const pairs = [
  ...['text', 'accent', 'muted', 'success', 'caution', 'danger'].flatMap(
    ink => [
      [ink, 'page'],
      [ink, 'panel'],
    ],
  ),
  ...['success', 'caution', 'danger'].flatMap(tone => [
    [tone, `${tone}Banner`],
    ['text', `${tone}Banner`],
  ]),
  ['onBrand', 'brand'],
  ['onBrand', 'brandPale'],
];

test.each(Object.entries({light, dark}))(
  'all %s text reaches a contrast of 4.5',
  (_, palette) => {
    expect(
      pairs.filter(
        ([ink, ground]) => contrast(palette[ink], palette[ground]) < 4.5,
      ),
    ).toEqual([]);
  },
);
