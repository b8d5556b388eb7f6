import { html } from '../../formatters/html';

export const PRIVACY_POLICY = html`
  <p>
    Gigtill uses your data only to run the app for you and your bandmates. It
    has no ads, no analytics and no tracking, and we sell nothing about you.
  </p>

  <h2>What we store</h2>
  <ul>
    <li>Your email address, and a hash of your password.</li>
    <li>
      Your profile: name, instruments, payment handles, and a home area rounded
      to about 1 km.
    </li>
    <li>
      What you enter: shows, bands, money, receipt photos, invoices, tax
      settings, songs, venues, contacts, free dates, messages, requests, gear
      posts and reports.
    </li>
    <li>
      Your subscription’s plan, dates and store reference. We never see your
      card.
    </li>
    <li>A hash of your IP address, briefly, to limit abuse.</li>
  </ul>
  <p>Your phone keeps a copy of your records, so the app works offline.</p>

  <h2>What other musicians see</h2>
  <ul>
    <li>Anyone signed in: your name, instruments and area name.</li>
    <li>
      Anyone who already has your email address: that it is yours, once you
      verify it.
    </li>
    <li>
      Your connections: whether you are free or busy on a date, never why.
    </li>
    <li>
      A show’s lineup: its place, times, itinerary, setlist, players and their
      own pay. Your fee and notes stay yours. An invitation link shows the
      place, times and that player’s pay to whoever has it.
    </li>
    <li>Whoever pays you for a show: your pay and your payment handles.</li>
    <li>A chat’s members: your messages there.</li>
    <li>
      Nearby musicians: your fill requests, and your gear posts with a position
      rounded to about 5 km.
    </li>
  </ul>
  <p>When something is reported, our moderators read it.</p>

  <h2>Your phone’s permissions</h2>
  <p>The app asks when you first use each one, and works without it.</p>
  <ul>
    <li>Contacts: only those you pick leave the phone.</li>
    <li>Location: approximate, and only when you ask for it.</li>
    <li>Camera and photos: the receipts you attach.</li>
    <li>Calendar: to keep your shows in the calendar you choose.</li>
    <li>Notifications: reminders and alerts.</li>
    <li>Face or fingerprint: checked by your phone. We never receive it.</li>
  </ul>

  <h2>Other companies</h2>
  <p>
    Our hosting and mail providers carry your data for us. Apple or Google
    handles your subscription and draws the maps. Cash App or PayPal receives
    the handle and amount when you tap Pay. The assistant runs on our own
    server, and your questions go nowhere else.
  </p>

  <h2>Export and deletion</h2>
  <p>
    In Settings you can export your data or delete your account, with or without
    a subscription. You can also
    <a href="/account/delete">delete your account here</a>. Deletion erases your
    data from our database at once, and from backups as they are replaced. A
    phone that is signed in erases its copy when Gigtill next connects. On a
    phone that is signed out, uninstall the app.
  </p>
  <p>Other musicians keep what belongs to their own books:</p>
  <ul>
    <li>what they paid or owe you, with your name, and what you paid them;</li>
    <li>
      the title, venue and date of your shows that they were in, marked
      cancelled;
    </li>
    <li>any contact details that they saved for you themselves.</li>
  </ul>
`;
