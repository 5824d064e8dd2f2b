import { findChromium } from '../../scripts/chromium.mjs';

export const LAUNCH = { executablePath: findChromium(), args: ['--disable-quic'] };

export const PHONE = {
  viewport: { width: 390, height: 844 },
  timezoneId: 'Europe/Berlin',
  locale: 'en-GB',
  reducedMotion: 'reduce',
  // Only the offline tests need the cache, and filling it slows every other test.
  serviceWorkers: 'block',
} as const;
