/** The absolute URL of a file under `app/assets`. */
export function getAssetUrl(assetPath: string): string {
  return `${location.origin}${import.meta.env.BASE_URL}${assetPath}`;
}
