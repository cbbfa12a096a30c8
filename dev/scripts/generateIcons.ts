import { chromium } from '@playwright/test';
import path from 'node:path';

import { LAUNCH_OPTIONS } from '@/e2e/support/environment';
import { getFigureColor, palette } from '@/src/theme/colors';

import { REPOSITORY_ROOT } from './environment';

const SIZE = 1024;
const LINE_COUNT = 20;
const POINT_COUNT = 240;

/** `width` is the wave's share of the image. Android masks all but the central 61% of an icon. */
const IMAGES = [
  { fileName: 'icon.png', width: 0.86, isOpaque: true, isMonochrome: false },
  { fileName: 'adaptive-icon.png', width: 0.58, isOpaque: false, isMonochrome: false },
  { fileName: 'adaptive-icon-monochrome.png', width: 0.58, isOpaque: false, isMonochrome: true },
  { fileName: 'splash.png', width: 0.72, isOpaque: false, isMonochrome: false },
];

/** Draws a standing wave whose middle antinode is the largest. */
function drawWave(width: number, isMonochrome: boolean): string {
  const lines = Array.from({ length: LINE_COUNT }, (_, lineIndex) => {
    const linePosition = lineIndex / (LINE_COUNT - 1);
    const points = Array.from({ length: POINT_COUNT + 1 }, (__, pointIndex) => {
      const x = (2 * pointIndex) / POINT_COUNT - 1;
      const shape = Math.cos(1.5 * Math.PI * x) * (1 - 0.75 * x * x);
      return `${x},${0.62 * (1 - 2 * linePosition) * shape}`;
    });
    const color = isMonochrome ? palette.text : getFigureColor(0.15 + 0.85 * linePosition);
    return `<polyline points="${points.join(' ')}" stroke="${color}" />`;
  });
  const viewBox = [-1, -1, 2, 2].map((value) => value / width).join(' ');
  return `<svg viewBox="${viewBox}" fill="none" stroke-width="0.014" stroke-linecap="round" display="block">${lines.join('')}</svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const { fileName, width, isOpaque, isMonochrome } of IMAGES) {
    const background = isOpaque ? palette.plot : palette.transparent;
    await page.setContent(
      `<body style="margin: 0; background: ${background}">${drawWave(width, isMonochrome)}`,
    );
    await page.screenshot({
      path: path.join(REPOSITORY_ROOT, 'assets/images', fileName),
      omitBackground: !isOpaque,
    });
  }
  await browser.close();
}

void generateIcons();
