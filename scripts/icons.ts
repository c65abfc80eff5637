import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp from 'sharp';

const RES = 'android/app/src/main/res';
const APP_ICON = 'ios/Hushwall/Images.xcassets/AppIcon.appiconset';
const MARK = 'ios/Shared/Shared.xcassets/Mark.imageset';

const source = readFileSync('design/icons/icon.svg', 'utf8');
// The mark is the icon's one path, drawn on a 24-unit grid with a round stroke of 1.
const [path = '', outline] = /<path\s+d="([^"]+)"[^>]*>/.exec(source) ?? [];
const [, ground] = /<rect[^>]* fill="([^"]+)"/.exec(source) ?? [];

function write(file: string, content: string | Buffer) {
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(file, content);
}

const vector = (dp: number, margin: number) => `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp"
    android:height="${dp}dp"
    android:viewportWidth="${24 + 2 * margin}"
    android:viewportHeight="${24 + 2 * margin}">
    <group android:translateX="${margin}" android:translateY="${margin && margin + 0.4}">
        <path
            android:pathData="${outline}"
            android:fillColor="#FFFFFF"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="1" />
    </group>
</vector>
`;

// The App Store refuses an icon that has an alpha channel.
const png = (size: number) => sharp(Buffer.from(source)).resize(size).removeAlpha().png().toBuffer();

async function render() {
    write(`${RES}/drawable/ic_notification.xml`, vector(24, 0));
    write(`${RES}/drawable/ic_launcher_foreground.xml`, vector(108, 14));
    write(
        `${RES}/values/ic_launcher_background.xml`,
        `<resources>\n    <color name="ic_launcher_background">${ground}</color>\n</resources>\n`,
    );
    write(`${APP_ICON}/icon.png`, await png(1024));
    write(
        `${MARK}/mark.svg`,
        `<svg xmlns="http://www.w3.org/2000/svg" width="48" height="48" viewBox="0 0 24 24">${path}</svg>\n`,
    );
    write('src/assets/icon.png', await png(256));
}

render();
