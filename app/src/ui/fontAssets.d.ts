declare module '*.ttf' {
  /** An asset id under Metro, and a URL under Vite. Skia accepts both. */
  const source: string;
  export default source;
}
