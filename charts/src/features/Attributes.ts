/** A feature's S-57 attributes by lower-case acronym, whatever case and types its file used. */
export class Attributes {
  private readonly values = new Map<string, string>();

  constructor(columns: Record<string, unknown>) {
    for (const [name, value] of Object.entries(columns)) {
      if (typeof value !== 'string' && typeof value !== 'number') continue;
      const text = String(value).trim();
      if (text !== '') this.values.set(name.toLowerCase(), text);
    }
  }

  getText(name: string): string | undefined {
    return this.values.get(name);
  }

  getNumber(name: string): number | undefined {
    const text = this.values.get(name);
    if (text === undefined) return undefined;
    const value = Number(text);
    if (!Number.isFinite(value)) throw new Error(`${name} is "${text}", which is not a number`);
    return value;
  }

  /** Looks up each code of a list such as `3,1,3`, and omits those that `table` lacks. */
  decodeList<Value>(name: string, table: Record<number, Value>): Value[] {
    const codes = this.values.get(name)?.match(/\d+/g) ?? [];
    return codes.map((code) => table[Number(code)]).filter((value) => value !== undefined);
  }

  decodeValue<Value>(name: string, table: Record<number, Value>): Value | undefined {
    return this.decodeList(name, table)[0];
  }
}
