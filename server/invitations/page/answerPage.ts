import { html, type SafeHtml } from '../../../formatters/html';
import { listInvitationFacts } from '../../../formatters/invitations';
import {
  buildInvitationDeepLink,
  buildInvitationDetails,
  type InvitationDetails,
} from '../../../model/invitations/invitation';
import { getShowName } from '../../../model/shows/show';
import { renderNoticePage, renderPage } from '../../pages/pageLayout';
import type { ShowSlot } from '../lockSlot';

const ANSWER_FORM = html`<form method="post">
  <button name="answer" value="decline">Decline</button>
  <button name="answer" value="accept" class="primary">Accept</button>
</form>`;

const WITHDRAWAL_FORM = html`<details>
  <summary>Can’t make it any more?</summary>
  <form method="post">
    <button name="answer" value="decline">Withdraw</button>
  </form>
</details>`;

function renderAppLink(code: string): SafeHtml {
  return html`<footer>
    <a href="${buildInvitationDeepLink(code)}">Open in Gigtill</a>
    <p class="caption">
      Have the app? You can also paste this page’s link under More, Enter an
      invitation.
    </p>
  </footer>`;
}

function renderInvitationPage(
  details: InvitationDetails,
  code: string,
): string {
  const { ownerName } = details;
  const isConfirmed = details.status === 'confirmed';
  const introduction = isConfirmed
    ? html`<p class="confirmation" role="status">
        ✓ You’re confirmed with ${ownerName}.
      </p>`
    : html`<p>${ownerName} invites you to play.</p>`;
  const facts = listInvitationFacts(details).map(
    ({ label, value }) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return renderPage(
    getShowName(details),
    html`${introduction}
      <dl>${facts}</dl>
      ${isConfirmed ? WITHDRAWAL_FORM : ANSWER_FORM} ${renderAppLink(code)}`,
  );
}

export function renderAnswerPage(
  { show, slot }: ShowSlot,
  code: string,
): string {
  if (slot.userId !== null) {
    return renderNoticePage(
      'It’s in the app',
      'This invitation is in a Gigtill account now. Open the app to see the show and answer.',
      renderAppLink(code),
    );
  }
  if (slot.status === 'declined') {
    return renderNoticePage(
      'You declined',
      `${show.ownerName} can see your answer. If your plans change, ask them to invite you again.`,
    );
  }
  if (show.status === 'cancelled') {
    return renderNoticePage(
      'Show cancelled',
      `${show.ownerName} cancelled ${getShowName(show)}.`,
    );
  }
  if (show.status === 'completed') {
    return renderNoticePage(
      'This show is over',
      `If you played ${getShowName(show)}, add it to Gigtill to keep track of your pay.`,
      renderAppLink(code),
    );
  }
  return renderInvitationPage(buildInvitationDetails(show, slot), code);
}
