declare module 'saxen' {
  export class Parser {
    on(
      event: 'openTag',
      handler: (name: string, getAttributes: () => Record<string, string>) => void,
    ): this;
    on(event: 'closeTag' | 'text' | 'cdata', handler: (value: string) => void): this;
    /** `line` is zero-based. */
    on(event: 'error', handler: (error: Error, getContext: () => { line: number }) => void): this;
    parse(xml: string): void;
  }
}
