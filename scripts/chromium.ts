import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** With no GPU, Chromium emulates one, which costs more than compositing in software. */
export const CHROMIUM_FLAGS = ['--disable-gpu', '--disable-software-rasterizer'];

/** Returns `CHROMIUM_PATH`, or else the path of the first of `EXECUTABLE_NAMES` that is on `PATH`. */
export function findChromiumPath(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find((found) => found !== null);
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium, or set CHROMIUM_PATH in .env.`,
    );
  }
  return executablePath;
}
