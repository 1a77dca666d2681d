import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = ['Chromium', 'Google Chrome'].map(
  name => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

// The first two draw the address bar, which costs a second of CPU for each context. The flag replaces
// Playwright's own, so the rest repeats what that turns off for repeatable runs without a network.
const DISABLED_FEATURES = `WebUIOmniboxPopup WebUIOmniboxAimPopup AimEnabled
  AvoidCorsURLLoaderRestartOnRedirect AvoidUnnecessaryBeforeUnloadCheckSync DestroyProfileOnBrowserClose
  HttpsFirstBalancedModeAutoEnable HttpsUpgrades LensOverlay MediaRouter NetworkTimeServiceQuerying
  OptimizationHints PaintHolding PreconnectToSearch ThirdPartyStoragePartitioning`.split(/\s+/);

const LAUNCH_ARGUMENTS = [
  `--disable-features=${DISABLED_FEATURES.join()}`,
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
};

/** Returns Playwright's launch options, or exits with a message if Chromium is not installed. */
export function getLaunchOptions() {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const pathCandidates = EXECUTABLE_NAMES.flatMap(name =>
    PATH.split(delimiter).map(directory => join(directory, name)),
  );
  const candidates = CHROMIUM_PATH ? [CHROMIUM_PATH] : [...pathCandidates, ...MACOS_PATHS];
  const executablePath = candidates.find(path => existsSync(path));
  if (!executablePath) {
    console.error('Chromium was not found: install it, or set CHROMIUM_PATH to its executable.');
    process.exit(1);
  }
  return { executablePath, args: LAUNCH_ARGUMENTS };
}
