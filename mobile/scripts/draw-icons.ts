// Draws every icon from one description. Run it after changing the mark, with Chromium on the PATH:
//   npx tsx mobile/scripts/draw-icons.ts
import { execSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { mdiAirplane } from '@mdi/js';
import { chromium } from '@playwright/test';

const WARM = '#F59E0B';
const IOS = 'ios/VacationCountdown/Images.xcassets';
const ANDROID = 'android/app/src/main/res';
const inMobile = (path: string): string => join(__dirname, '..', path);

// The mark sits on Android's 108-unit icon grid, inside the circle of 66 that no mask cuts.
const STEPS = 14;
const LIT = 11;
const MARK_WIDTH = 3.6;
const PLANE = { x: 40.2, y: 42, scale: 1.15 };

function marks(from: number, to: number): string {
  const point = (step: number, radius: number): string => {
    const angle = (step / STEPS - 0.5) * 264 * (Math.PI / 180);
    return `${(54 + radius * Math.sin(angle)).toFixed(2)},${(56.5 - radius * Math.cos(angle)).toFixed(2)}`;
  };
  const steps = Array.from({ length: to - from }, (_, index) => from + index);
  return steps.map(step => `M${point(step, 22)}L${point(step, 27)}`).join('');
}
const arcs = [
  { path: marks(0, LIT), opacity: 1 },
  { path: marks(LIT, STEPS + 1), opacity: 0.3 },
];

const svg = (cornerRadius: number): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="18 18 72 72">
  <rect x="18" y="18" width="72" height="72" rx="${cornerRadius}"/>
  <g stroke="${WARM}" stroke-width="${MARK_WIDTH}" stroke-linecap="round">
${arcs.map(({ path, opacity }) => `    <path d="${path}" opacity="${opacity}"/>`).join('\n')}
  </g>
  <path d="${mdiAirplane}" fill="#FFFFFF" transform="translate(${PLANE.x} ${PLANE.y}) scale(${PLANE.scale})"/>
</svg>
`;

const vector = (size: number, body: string): string =>
  `<?xml version="1.0" encoding="utf-8"?>
<!-- Drawn by scripts/draw-icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="${size}dp" android:height="${size}dp" android:viewportWidth="${size}" android:viewportHeight="${size}">
${body}
</vector>
`;
const planeVector = `    <path android:fillColor="#FFFFFF" android:pathData="${mdiAirplane}" />`;
const markVector = [
  ...arcs.map(
    ({ path, opacity }) =>
      `    <path android:strokeColor="${WARM}" android:strokeAlpha="${opacity}" android:strokeWidth="${MARK_WIDTH}" android:strokeLineCap="round" android:pathData="${path}" />`,
  ),
  `    <group android:translateX="${PLANE.x}" android:translateY="${PLANE.y}" android:scaleX="${PLANE.scale}" android:scaleY="${PLANE.scale}">`,
  `    ${planeVector}`,
  '    </group>',
].join('\n');

/** For the widget picker before Android 12, which can't show a layout. */
const widgetPreview = `
  <div style="zoom:3;box-sizing:border-box;width:150px;height:150px;padding:14px;border-radius:16px;
    background:#1A1A1A;color:#FFF;font:13px Roboto,sans-serif;display:flex;flex-direction:column">
    <b>Summer in Lisbon</b>
    <b style="margin:auto 0;color:${WARM};font-size:24px"><span style="font-size:54px">12</span> days</b>
    until you leave<span style="color:#9CA3AF;font-size:11px">Sat 17 Jul</span>
  </div>`;

const pictures = [
  // The App Store refuses an icon with transparency.
  { path: `${IOS}/AppIcon.appiconset/icon.png`, size: 1024, html: svg(0), opaque: true },
  { path: `${IOS}/LaunchMark.imageset/mark.png`, size: 432, html: svg(0), opaque: true },
  { path: 'assets/icon.png', size: 512, html: svg(0), opaque: true },
  { path: `${ANDROID}/mipmap-xxxhdpi/ic_launcher.png`, size: 192, html: svg(16) },
  { path: `${ANDROID}/drawable-nodpi/widget_preview.png`, size: 450, html: widgetPreview },
];

async function draw(): Promise<void> {
  writeFileSync(inMobile('assets/icon.svg'), svg(16));
  writeFileSync(inMobile(`${ANDROID}/drawable/ic_mark.xml`), vector(108, markVector));
  writeFileSync(inMobile(`${ANDROID}/drawable/ic_plane.xml`), vector(24, planeVector));

  const executablePath = execSync('command -v chromium').toString().trim();
  const browser = await chromium.launch({ executablePath });
  for (const { path, size, html, opaque } of pictures) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0;overflow:hidden">${html}</body>`);
    await page.screenshot({ path: inMobile(path), omitBackground: !opaque });
  }
  await browser.close();
}

void draw();
