export interface Shape {
  /** SVG path data, filled by the even-odd rule. */
  path: string;
  color: string;
}

/** A square picture, centered on the origin of its shapes' coordinates. */
export interface Drawing {
  shapes: Shape[];
  sideLength: number;
}

export function toSvg({ shapes, sideLength }: Drawing, sizePx: number): string {
  const viewBox = [-sideLength / 2, -sideLength / 2, sideLength, sideLength].join(' ');
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">`,
    ...shapes.map(({ path, color }) => `<path d="${path}" fill="${color}" fill-rule="evenodd"/>`),
    '</svg>',
  ].join('\n');
}

export function toVectorDrawable({ shapes, sideLength }: Drawing, sizeDp: number): string {
  return [
    '<vector xmlns:android="http://schemas.android.com/apk/res/android"',
    `    android:width="${sizeDp}dp" android:height="${sizeDp}dp"`,
    `    android:viewportWidth="${sideLength}" android:viewportHeight="${sideLength}">`,
    `    <group android:translateX="${sideLength / 2}" android:translateY="${sideLength / 2}">`,
    ...shapes.map(
      ({ path, color }) =>
        `        <path android:fillColor="${color}" android:fillType="evenOdd" android:pathData="${path}" />`,
    ),
    '    </group>',
    '</vector>',
  ].join('\n');
}
