import { INVITE_PATH } from '@fishing-chart/core/api/invites';
import { SPOT_LINK_PATH } from '@fishing-chart/core/api/links';
import { PRIVACY_PATH, TERMS_PATH } from '@fishing-chart/core/api/terms';
import { readFileSync } from 'node:fs';
import { html, sendPage, type Html } from '../http/page';
import type { Server } from '../http/server';

export interface StoreUrls {
  appStoreUrl?: string;
  playStoreUrl?: string;
}

const PREVIEW_SCRIPT_PATH = '/links/spotPreview.js';
const PREVIEW_SCRIPT = readFileSync(new URL('./spotPreview.js', import.meta.url));

function renderStoreLink(label: string, url: string | undefined): Html {
  return url ? html`<a class="button" href="${url}">${label}</a>` : html``;
}

/** Neither store passes a link on to the app that it installs, so the last step is a second tap. */
function renderInstallSteps({ appStoreUrl, playStoreUrl }: StoreUrls): Html {
  return html`<ol>
      <li>Install Offline Fishing Chart on your phone.</li>
      <li>Go back to the message and tap the link again.</li>
      <li>Sign in or create an account, and it opens.</li>
    </ol>
    ${renderStoreLink('Download on the App Store', appStoreUrl)}
    ${renderStoreLink('Get it on Google Play', playStoreUrl)}
    <p>
      Already have the app? Some chat apps keep links in their own browser. Paste the link into a
      note or a text to yourself, and tap it there.
    </p>
    <p><a href="${PRIVACY_PATH}">Privacy</a> · <a href="${TERMS_PATH}">Terms of use</a></p>`;
}

/** The pages that a link reaches without the app. They are the same for every link. */
export function registerLandingPages(server: Server, storeUrls: StoreUrls): void {
  const config = { isPublic: true };
  const steps = renderInstallSteps(storeUrls);
  const spotContent = html`<p id="altered-notice" role="alert" hidden>
      This link has been changed or cut short. Ask the sender to share it again.
    </p>
    <p>This spot has been shared with you. To see it on the chart and save it:</p>
    ${steps}
    <script type="module" src="${PREVIEW_SCRIPT_PATH}"></script>`;
  const inviteContent = html`<p>
      A mate wants to share spots and catches with you. To see the invite:
    </p>
    ${steps}`;

  server.get(SPOT_LINK_PATH, { config }, (_request, reply) =>
    sendPage(reply, 'A shared spot', spotContent),
  );
  server.get(INVITE_PATH, { config }, (_request, reply) =>
    sendPage(reply, 'You’re invited', inviteContent),
  );
  server.get(PREVIEW_SCRIPT_PATH, { config }, (_request, reply) =>
    reply.type('text/javascript; charset=utf-8').send(PREVIEW_SCRIPT),
  );
}
