import which from 'which';

export function findChromium(): string {
  const names = process.env.CHROMIUM ? [process.env.CHROMIUM] : ['chromium', 'chromium-browser'];
  const path = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (path) return path;

  console.error('Chromium was not found: install it, or set CHROMIUM to its executable.');
  process.exit(1);
}
