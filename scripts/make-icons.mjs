// Draws the app's icons into client/assets: node scripts/make-icons.mjs
// Needs Chromium, either named in $CHROMIUM or as `chromium` on the PATH.
import { execSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

const DARK = { sunTop: '#d4fbe2', leaf: '#8eefb4', ember: '#f5b971' };
const LIGHT = { sunTop: '#3f8768', leaf: '#2b624c', ember: '#9a5410' };
const WHITE = { sunTop: '#fff', leaf: '#fff', ember: '#fff' };

const PAGES = 'M-306 150C-196 98-78 108 0 176C78 108 196 98 306 150';
const ray = (degrees) => `<path d="M0-232V-296" transform="translate(0 62) rotate(${degrees})"/>`;

// A sun rising from an open journal: a ray for each of the four steps, and one for the ember.
// It is centred on the origin and lies within 380 units of it.
const mark = ({ sunTop, leaf, ember }) => `
  <linearGradient id="sun" x2="0" y2="1">
    <stop stop-color="${sunTop}"/><stop offset=".7" stop-color="${leaf}"/>
  </linearGradient>
  <mask id="sky">
    <path d="${PAGES}V-400H-306Z" fill="#fff" stroke="#000" stroke-width="96"/>
  </mask>
  <circle cy="62" r="172" fill="url(#sun)" mask="url(#sky)"/>
  <g fill="none" stroke="${leaf}" stroke-width="40" stroke-linecap="round" stroke-linejoin="round">
    ${[-70, -35, 35, 70].map(ray).join('')}
    <path d="M0-170V-266" stroke="${ember}" stroke-width="44"/>
    <path d="${PAGES}"/>
    <path d="M-246 214C-160 188-68 202 0 258C68 202 160 188 246 214" opacity=".45"/>
  </g>`;

const ground = (cornerRadius) => `
  <radialGradient id="glow" cy=".48" r=".68">
    <stop stop-color="#24503b"/><stop offset=".55" stop-color="#11271d"/>
    <stop offset="1" stop-color="#07110d"/>
  </radialGradient>
  <rect x="-512" y="-512" width="1024" height="1024" rx="${cornerRadius}" fill="url(#glow)"/>`;

const PICTURES = [
  { name: 'icon', size: 1024, colours: DARK, scale: 1.06, behind: ground(0) },
  // Android promises to show only a centred circle 66/108 of the width: a radius of 312 here.
  { name: 'adaptive-icon', size: 1024, colours: DARK, scale: 0.74 },
  { name: 'splash-dark', size: 1024, colours: DARK, scale: 1.3 },
  { name: 'splash-light', size: 1024, colours: LIGHT, scale: 1.3 },
  { name: 'notification-icon', size: 96, colours: WHITE, scale: 1.42 },
  { name: 'favicon', size: 48, colours: DARK, scale: 1.26, behind: ground(230) },
];

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim(),
});
const page = await browser.newPage();
for (const { name, size, colours, scale, behind = '' } of PICTURES) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<body style="margin:0">
    <svg viewBox="-512 -512 1024 1024" style="display:block">
      ${behind}<g transform="scale(${scale})">${mark(colours)}</g>
    </svg>`);
  await page.screenshot({
    path: fileURLToPath(new URL(`../client/assets/${name}.png`, import.meta.url)),
    omitBackground: true,
  });
}
await browser.close();
