// Renders the icon and splash images in assets/ from assets/mark.svg.
// Usage: node scripts/generateIcons.js
const fs = require('node:fs');
const path = require('node:path');
const sharp = require('sharp');

const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');
const MARK_VIEWBOX_SIZE = 64;
const SVG_DEFAULT_DPI = 72;

const WHITE = '#FFFFFF';
const LIGHT_PRIMARY = '#7F4A58';
const DARK_PRIMARY = '#E2AEB9';

// `markScale` is the width of the mark's view box divided by `size`. An Android launcher shows the
// central two thirds of an adaptive icon, and the Android splash screen is masked to a circle.
const IMAGES = [
  { fileName: 'icon.png', size: 1024, markScale: 1, color: WHITE, background: LIGHT_PRIMARY },
  { fileName: 'adaptive-icon.png', size: 1024, markScale: 0.625, color: WHITE },
  { fileName: 'splash-light.png', size: 1024, markScale: 1, color: LIGHT_PRIMARY },
  { fileName: 'splash-dark.png', size: 1024, markScale: 1, color: DARK_PRIMARY },
  { fileName: 'notification-icon.png', size: 96, markScale: 1.5, color: WHITE },
];

async function renderImage(markSvg, { fileName, size, markScale, color, background }) {
  const viewBoxSize = MARK_VIEWBOX_SIZE / markScale;
  const origin = (MARK_VIEWBOX_SIZE - viewBoxSize) / 2;
  const svg = markSvg
    .replace(/viewBox="[^"]*"/, `viewBox="${origin} ${origin} ${viewBoxSize} ${viewBoxSize}"`)
    .replaceAll('currentColor', color);

  const density = (SVG_DEFAULT_DPI * size) / viewBoxSize;
  const image = sharp(Buffer.from(svg), { density }).resize(size, size);
  if (background) {
    // The App Store rejects an icon that has an alpha channel.
    image.flatten({ background });
  }
  await image.png({ compressionLevel: 9 }).toFile(path.join(ASSETS_DIRECTORY, fileName));
}

async function generateIcons() {
  const markSvg = fs.readFileSync(path.join(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
  await Promise.all(IMAGES.map((image) => renderImage(markSvg, image)));
}

generateIcons();
