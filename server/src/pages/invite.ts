import escapeHtml from 'escape-html';
import {PRODUCT_NAME, URL_SCHEME} from '../product.ts';
import {renderPage} from './layout.ts';

export function renderInvitePage(handle: string): string {
  const handleHtml = escapeHtml(handle);
  return renderPage(
    `Train with @${handle}`,
    `<p class="lead">Follow each other to see who's at the gym today, and keep the habit going together.</p>
      <a class="button" href="${URL_SCHEME}://invite/${handleHtml}">Open in the app</a>
      <h2>New here?</h2>
      <ol>
        <li>Install ${PRODUCT_NAME} on your phone.</li>
        <li>Sign in with your e-mail address.</li>
        <li>Open this link again, or search for <strong>@${handleHtml}</strong> in Friends.</li>
      </ol>
      <footer>Friends never see where you are. <a href="/privacy">Privacy</a></footer>`,
  );
}

export function renderInvalidInvitePage(): string {
  return renderPage(
    "This invite link doesn't look right",
    '<p class="lead">Ask your friend to send it again, or search for their handle in Friends.</p>',
  );
}
