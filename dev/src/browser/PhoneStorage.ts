/** The share of the origin's storage that belongs to one simulated phone. */
export class PhoneStorage {
  readonly namespace: string;

  constructor(phoneId: string) {
    this.namespace = `phone-${phoneId}`;
  }

  getJson<Value>(key: string): Value | null {
    return JSON.parse(localStorage.getItem(`${this.namespace}/${key}`) ?? 'null') as Value | null;
  }

  setJson(key: string, value: unknown): void {
    localStorage.setItem(`${this.namespace}/${key}`, JSON.stringify(value));
  }

  async getDirectory(): Promise<FileSystemDirectoryHandle> {
    const originDirectory = await navigator.storage.getDirectory();
    return originDirectory.getDirectoryHandle(this.namespace, { create: true });
  }
}
