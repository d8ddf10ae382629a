import { html, type Html } from '../http/page';
import { renderContactLink, type Operator } from './operator';

/** Update this with any change to what the server stores or what the app sends. */
export function renderPrivacy(operator: Operator): Html {
  return html`<p>
      ${operator.name} provides Offline Fishing Chart and holds the information described here.
      There are no ads, no analytics and no tracking. We don’t sell your information or publish your
      spots.
    </p>
    <h2>What our server stores</h2>
    <p>
      All of this is linked to your account, and is used to sign you in, to sync your devices and to
      deliver what you share.
    </p>
    <ul>
      <li>
        <strong>Your account:</strong> your name, your e-mail address or mobile number, a hash of
        your password, your sign-in sessions, and when you joined and accepted the terms.
      </li>
      <li>
        <strong>What you save:</strong> spots, sets, catches and recorded trips, with their exact
        positions and times, and your preferences, such as units and safe depth.
      </li>
      <li>
        <strong>Catch photos,</strong> with their embedded location and camera details removed.
      </li>
      <li>
        <strong>Messages:</strong> what you send, how far you have read, your crews, contacts and
        invites, who you block and what you report.
      </li>
    </ul>
    <p>
      It is encrypted on its way to us, but not end to end: the people who run the server have
      access to it.
    </p>
    <h2>Your position</h2>
    <p>
      Your live position, routes, anchor watch and man-overboard mark stay on your phone. A position
      reaches us only as part of a spot, catch or trip that you save, or a message that you send.
      The app gets it from your phone’s location service, which Apple or Google runs under its own
      privacy settings.
    </p>
    <p>
      Requests for forecasts and charts name an area, but not your account. Our server’s logs hold
      neither that area nor your IP address. To limit abuse, we count sign-in attempts against a
      keyed hash of the IP address, e-mail address or number, for about a day.
    </p>
    <h2>Who else sees it</h2>
    <ul>
      <li>
        Crew mates and contacts see your name and what you send them. Someone with your personal
        invite link sees your name. Nobody can look you up.
      </li>
      <li>A shared catch has no position, and a shared spot has no note, unless you add it.</li>
      <li>
        A spot link contains the spot’s name, type, position and depth. Anyone who has the link can
        read them, even after you delete the spot or your account.
      </li>
      <li>Our e-mail and text providers get your address or number, to deliver sign-in codes.</li>
      <li>
        If the app hits a fault, it may send a report to Sentry, a service outside New Zealand, with
        the error and the app’s version. It has no positions and does not identify you.
      </li>
      <li>
        We read a message when someone reports it, and disclose information if the law requires.
      </li>
    </ul>
    <h2>Exporting and deleting</h2>
    <p>
      Export everything from Settings at any time. Deleting a spot, catch or trip erases its content
      from the server at the next sync; your phone can restore it for 30 days. A spot or catch that
      you sent in a message stays in that conversation.
    </p>
    <p>
      Delete your account in Settings or <a href="/account/delete">on this site</a>. Your account,
      records, photos and messages leave the server at once, and our backups within 30 days. Our
      logs keep the account’s random id, so that restoring a backup doesn’t bring it back. Copies
      that other people have saved stay theirs. Uninstall the app to remove what is on your other
      devices.
    </p>
    <h2>Your rights</h2>
    <p>
      Under the Privacy Act 2020 you may ask to see or correct what we hold about you. Write to
      ${renderContactLink(operator)}. You may also complain to the Office of the Privacy
      Commissioner.
    </p>`;
}
