// Runs on the spot landing page, because only the browser has the link's fragment.
/* global document, location */

function decodeBase64Url(text) {
  const binary = atob(text.replaceAll('-', '+').replaceAll('_', '/'));
  return Uint8Array.from(binary, (character) => character.charCodeAt(0));
}

/** Resolves null unless the fragment has a valid signature. */
async function readSpotName(fragment) {
  if (!/^[\w-]+\.[\w-]+\.[\w-]{86}$/.test(fragment)) return null;
  const [keyId, payload, signature] = fragment.split('.');
  const { keys } = await (await fetch('/links/keys')).json();
  const key = keys.find(({ id }) => id === keyId);
  if (!key) return null;

  const keyBytes = decodeBase64Url(key.publicKey);
  const isAuthentic = await crypto.subtle.verify(
    'Ed25519',
    await crypto.subtle.importKey('raw', keyBytes, 'Ed25519', false, ['verify']),
    decodeBase64Url(signature),
    new TextEncoder().encode(`${keyId}.${payload}`),
  );
  if (!isAuthentic) return null;
  const [, name] = JSON.parse(new TextDecoder().decode(decodeBase64Url(payload)));
  return name;
}

// A browser without Ed25519 rejects here, and keeps the page's general heading.
const spotName = await readSpotName(location.hash.slice(1));
if (spotName === null) document.getElementById('altered-notice').hidden = false;
else document.querySelector('h1').textContent = spotName;
