import type { Documents, OpenedDocument } from '@fishing-chart/app/device/documents';

async function readFile(file: File, maxBytes: number): Promise<OpenedDocument> {
  const bytes = file.size > maxBytes ? null : new Uint8Array(await file.arrayBuffer());
  return { name: file.name, bytes };
}

export class BrowserDocuments implements Documents {
  private readonly filesByUrl = new Map<string, File>();

  /** Returns the URL with which "Open with" would deliver `file`. */
  registerFile(file: File): string {
    const url = `file:///Inbox/${encodeURIComponent(file.name)}`;
    this.filesByUrl.set(url, file);
    return url;
  }

  async pickDocument(maxBytes: number): Promise<OpenedDocument | null> {
    const input = document.createElement('input');
    input.type = 'file';
    await new Promise((resolve) => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    const file = input.files?.[0];
    return file ? readFile(file, maxBytes) : null;
  }

  async openDocument(url: string, maxBytes: number): Promise<OpenedDocument> {
    const file = this.filesByUrl.get(url);
    if (!file) throw new Error(`No file is registered at ${url}.`);
    return readFile(file, maxBytes);
  }
}
