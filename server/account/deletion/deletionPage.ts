import { html } from '../../../formatters/html';
import {
  DELETION_CONSEQUENCES,
  DELETION_PHRASE,
  STORE_CANCELLATION_NOTICE,
} from '../../../model/account/accountDeletion';
import { renderPage } from '../../pages/pageLayout';

/** `email` and `errorMessage` are those of a refused submission. */
export function renderDeletionForm(email = '', errorMessage?: string): string {
  return renderPage(
    'Delete your account',
    html`${errorMessage && html`<p class="error" role="alert">${errorMessage}</p>`}
      ${DELETION_CONSEQUENCES.map(text => html`<p>${text}</p>`)}
      <p>${STORE_CANCELLATION_NOTICE}</p>
      <form method="post" class="fields">
        <label>
          Email
          <input
            name="email"
            type="email"
            autocomplete="email"
            value="${email}"
            required
          />
        </label>
        <label>
          Password
          <input
            name="password"
            type="password"
            autocomplete="current-password"
            required
          />
        </label>
        <label>
          Type “${DELETION_PHRASE}”
          <input
            name="phrase"
            autocomplete="off"
            autocapitalize="none"
            required
          />
        </label>
        <button>Delete account</button>
      </form>
      <p class="caption">
        Forgot your password? Reset it from the app’s Sign in screen. To keep a
        copy of your records, choose Export all data in the app’s Settings
        first.
      </p>`,
  );
}

export function renderDeletionResult(): string {
  return renderPage(
    'Account deleted',
    html`<p class="confirmation" role="status">
        ✓ Your account and its data are erased.
      </p>
      <p>
        A phone that is signed in erases its copy when Gigtill next connects. On
        a phone that is signed out, uninstall the app.
      </p>
      <p>${STORE_CANCELLATION_NOTICE}</p>`,
  );
}
