import { PRIVACY_PATH } from '@fishing-chart/core/api/terms';
import { html, type Html } from '../http/page';
import { renderContactLink, type Operator } from './operator';

/** Recorded with each new account. Change it whenever the text below changes. */
export const TERMS_VERSION = '2027-01-08';

export function renderTerms(operator: Operator): Html {
  return html`<p>
      ${operator.name} provides Offline Fishing Chart. You agree to these terms when you create an
      account.
    </p>
    <h2>You are the skipper</h2>
    <ul>
      <li>
        The charts and routes are not for navigation. They can be wrong or out of date. Carry
        official charts and keep watch.
      </li>
      <li>
        Forecasts, tides, bite times and camera measurements are estimates. Check the official
        marine forecast, and use a ruler for legal size.
      </li>
      <li>
        A phone can lose GPS, run flat or stop the app. Never rely on the anchor watch alone. The
        app does not call for help by itself.
      </li>
      <li>Not every closed area is shown. Knowing the fishing rules is up to you.</li>
    </ul>
    <h2>What you save and share</h2>
    <p>
      Your spots, catches, photos and messages are yours. You allow us to store them and to deliver
      them to the people you choose, as the <a href="${PRIVACY_PATH}">privacy page</a> describes.
      What you share can’t be taken back: whoever gets it can keep it and pass it on.
    </p>
    <h2>No abuse</h2>
    <p>
      We do not tolerate objectionable content or abusive users. Don’t send anything threatening,
      harassing, hateful, sexually explicit or unlawful, any spam, or anything you have no right to
      share. Don’t pose as someone else or interfere with the service.
    </p>
    <p>
      You can block a person and report a message in the app. We read reports, and may remove a
      message or stop its sender from messaging.
    </p>
    <h2>The service</h2>
    <p>
      The service may be interrupted, change or end, so export what you can’t afford to lose. You
      can delete your account at any time. As far as the law allows, we are not liable for loss that
      comes from relying on the app. Nothing here limits your rights under the Consumer Guarantees
      Act 1993 or the Fair Trading Act 1986. New Zealand law applies.
    </p>
    <h2>Contact</h2>
    <p>Write to ${renderContactLink(operator)}. This is version ${TERMS_VERSION} of the terms.</p>`;
}
