import { Router } from 'express';
import { html, type SafeHtml } from '../../formatters/html';
import { buildEmailUrl } from '../../model/directory/contactUrls';
import { renderPage } from '../pages/pageLayout';
import type { ServerContext } from '../ServerContext';
import { PRIVACY_POLICY } from './privacyPolicy';
import { TERMS_OF_USE } from './termsOfUse';

function renderContactSection(email: string): SafeHtml {
  return html`<h2>Contact</h2>
    <p>Write to <a href="${buildEmailUrl(email)}">${email}</a>.</p>`;
}

export function createLegalRouter({ configuration }: ServerContext): Router {
  const router = Router();
  const { supportEmail } = configuration;
  const contact = supportEmail && renderContactSection(supportEmail);

  router.get('/terms', (_request, response) => {
    response.send(renderPage('Terms of use', html`${TERMS_OF_USE}${contact}`));
  });

  router.get('/privacy', (_request, response) => {
    response.send(
      renderPage('Privacy policy', html`${PRIVACY_POLICY}${contact}`),
    );
  });

  return router;
}
