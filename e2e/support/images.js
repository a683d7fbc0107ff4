const sharp = require('sharp');

const COLORS = {
  red: [220, 30, 30],
  green: [30, 180, 30],
  blue: [30, 30, 220],
  yellow: [230, 230, 30],
};

/** Top left, top right, bottom left, bottom right. */
const UPRIGHT_QUADRANTS = ['red', 'green', 'blue', 'yellow'];

/** Returns a sharp pipeline for an image with one solid colour in each quadrant. */
function drawQuadrants({ width, height, quadrants = UPRIGHT_QUADRANTS }) {
  const pixels = Buffer.from(quadrants.flatMap((name) => COLORS[name]));
  return sharp(pixels, { raw: { width: 2, height: 2, channels: 3 } }).resize(width, height, {
    fit: 'fill',
    kernel: 'nearest',
  });
}

/** Returns the name of the nearest colour in each quadrant, ignoring any EXIF orientation. */
async function readQuadrants(image) {
  const pixels = await sharp(image).resize(2, 2, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  return [0, 3, 6, 9].map((offset) => {
    const getDistance = (name) =>
      Math.hypot(...COLORS[name].map((value, channel) => value - pixels[offset + channel]));
    return Object.keys(COLORS).sort((a, b) => getDistance(a) - getDistance(b))[0];
  });
}

const readMetadata = (image) => sharp(image).metadata();

/** Encodes a sharp pipeline as the payload for a file chooser. */
async function encodePhotoFile(pipeline) {
  const { data: buffer, info } = await pipeline.toBuffer({ resolveWithObject: true });
  return { name: `photo.${info.format}`, mimeType: `image/${info.format}`, buffer };
}

module.exports = { UPRIGHT_QUADRANTS, drawQuadrants, encodePhotoFile, readMetadata, readQuadrants };
