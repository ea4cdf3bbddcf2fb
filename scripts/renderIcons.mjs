// Renders the app icons in assets/ from assets/logo.svg.
import sharp from 'sharp';

const ICON_SIZE = 1024;

async function renderIcon(outputPath, logoSize, background) {
  const logo = await sharp('assets/logo.svg').resize(logoSize).toBuffer();
  await sharp({ create: { width: ICON_SIZE, height: ICON_SIZE, channels: 4, background } })
    .composite([{ input: logo }])
    .toFile(outputPath);
}

await renderIcon('assets/icon.png', 760, '#405DF0');
// Android masks an adaptive icon to a circle of 61% of its width.
await renderIcon('assets/adaptive-icon.png', 520, '#00000000');
// The file name becomes an Android resource name. The status bar uses only its alpha channel.
await sharp('assets/logo.svg').resize(96).toFile('assets/notification_icon.png');
