// Redraws the app icons and launch images of both phones from the brand mark.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { BRAND_MARK } from '@phusa/mobile/src/theme/brandMark';
import { colors } from '@phusa/mobile/src/theme/colors';
import { chromium } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../scripts/bundleNodeEntry';
import { getChromiumLaunchOptions } from '../../test/support/chromium';

const { viewBoxSize, leavesPath, wavesPath, waveStrokeWidth } = BRAND_MARK;
const androidDirectory = join(ROOT_DIRECTORY, 'mobile/android/app/src/main/res/drawable');
const iosDirectory = join(ROOT_DIRECTORY, 'mobile/ios/Phusa/Images.xcassets');

/** A launcher may crop an adaptive icon to the middle 66 of its 108 dp. */
const ADAPTIVE_ICON_PADDING = 48;
const IOS_ICON_PADDING = 18;
const IOS_ICON_SIZE = 1024;

await writeFile(
  join(androidDirectory, 'ic_launcher_foreground.xml'),
  buildVectorDrawable(108, ADAPTIVE_ICON_PADDING, colors.gold),
);
await writeFile(
  join(androidDirectory, 'ic_notification.xml'),
  buildVectorDrawable(24, 0, '#FFFFFF'),
);
await writeFile(join(iosDirectory, 'BrandMark.imageset/BrandMark.svg'), buildSvg(viewBoxSize, 0));

const browser = await chromium.launch(getChromiumLaunchOptions());
const page = await browser.newPage({ viewport: { width: IOS_ICON_SIZE, height: IOS_ICON_SIZE } });
await page.setContent(
  `<body style="margin: 0; background: ${colors.page}">${buildSvg(IOS_ICON_SIZE, IOS_ICON_PADDING)}`,
);
await page.screenshot({ path: join(iosDirectory, 'AppIcon.appiconset/AppIcon.png') });
await browser.close();

function buildSvg(size: number, padding: number): string {
  const extent = viewBoxSize + 2 * padding;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${-padding} ${-padding} ${extent} ${extent}">
  <path d="${leavesPath}" fill="${colors.gold}"/>
  <path d="${wavesPath}" fill="none" stroke="${colors.gold}" stroke-width="${waveStrokeWidth}" stroke-linecap="round"/>
</svg>
`;
}

function buildVectorDrawable(sizeDp: number, padding: number, color: string): string {
  const extent = viewBoxSize + 2 * padding;
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp" android:height="${sizeDp}dp" android:viewportWidth="${extent}" android:viewportHeight="${extent}">
    <group android:translateX="${padding}" android:translateY="${padding}">
        <path android:pathData="${leavesPath}" android:fillColor="${color}" />
        <path android:pathData="${wavesPath}" android:strokeColor="${color}" android:strokeWidth="${waveStrokeWidth}" android:strokeLineCap="round" />
    </group>
</vector>
`;
}
