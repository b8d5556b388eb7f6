import { html } from '../../formatters/html';

export const TERMS_OF_USE = html`
  <p>
    Gigtill helps working musicians track shows, bands and money. By creating an
    account you accept these terms and the
    <a href="/legal/privacy">privacy policy</a>.
  </p>

  <h2>Your account</h2>
  <p>
    Use your own email address, and keep your password to yourself. What you
    enter stays yours. You let us store it, and show it to the musicians you
    share it with. You can export it or
    <a href="/account/delete">delete your account</a> at any time.
  </p>

  <h2>Trial and subscription</h2>
  <p>
    Every feature is free for 30 days, and the trial never turns into a charge.
    After that, adding and editing need a monthly or annual subscription. Your
    records stay readable and exportable without one.
  </p>
  <p>
    The App Store or Google Play bills you at the price shown when you
    subscribe, and renews until you cancel there. Refunds follow that store’s
    rules. Deleting the app or your account doesn’t cancel a subscription.
  </p>

  <h2>Money and tax</h2>
  <p>
    Gigtill never holds or moves money. It opens Cash App or PayPal for you, and
    records what you mark as paid. Bookings, pay and gear loans are between you
    and the other person.
  </p>
  <p>
    Tax figures are estimates of US federal tax from what you entered. They
    aren’t tax advice, so check them before you pay or file.
  </p>

  <h2>Conduct</h2>
  <p>
    We don’t tolerate abuse or objectionable content. In chats, posts, profiles
    and invitations, don’t:
  </p>
  <ul>
    <li>harass, threaten or impersonate anyone;</li>
    <li>post anything hateful, sexual or illegal;</li>
    <li>send spam or scams, or collect other people’s details.</li>
  </ul>
  <p>
    You can report a message, post or profile, and block any musician. We review
    reports, and may remove content or close an account that breaks these rules.
  </p>

  <h2>No guarantee</h2>
  <p>
    Gigtill is provided as it is. Reminders, alerts and sync depend on your
    phone and its signal, and can be late or fail. As far as the law allows, we
    aren’t liable for a missed show, lost income or a tax penalty.
  </p>
`;
