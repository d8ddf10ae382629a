import type { Sharing } from '@fishing-chart/app/device/sharing';
import type { Simulator } from '../Simulator';
import type { BrowserFiles } from './BrowserFiles';

/** Shared text appears in the simulator panel; a shared file becomes a browser download. */
export function createBrowserSharing(simulator: Simulator, files: BrowserFiles): Sharing {
  return {
    shareText: (text) => Promise.resolve(simulator.recordOutgoingText(text)),
    async shareFile(path, mimeType) {
      const anchor = document.createElement('a');
      anchor.href = URL.createObjectURL(
        new Blob([await files.readBytes(path)], { type: mimeType }),
      );
      anchor.download = path.slice(path.lastIndexOf('/') + 1);
      anchor.click();
    },
  };
}
