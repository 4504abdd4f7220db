import escapeHtml from 'escape-html';
import {renderPage} from './layout.ts';

function renderContact(supportEmail: string): string {
  const emailHtml = escapeHtml(supportEmail);
  return `<p>Can't use the app any more? Write to <a href="mailto:${emailHtml}">${emailHtml}</a> from the address you signed in with.</p>`;
}

export function renderPrivacyPage(supportEmail: string | undefined): string {
  return renderPage(
    'Your privacy',
    `<p class="lead">Friends see that you train, never where.</p>
      <h2>What we store</h2>
      <ul>
        <li>Your e-mail address, name, handle, time zone and settings</li>
        <li>The gyms you set, with their place on the map</li>
        <li>Your visits and diary entries</li>
        <li>Who you follow or block, and recent arrival alerts</li>
        <li>Your sign-ins and the public part of your passkeys</li>
      </ul>
      <p>Your phone works out when you arrive and leave. Its position is never sent to us. Crash reports go to Firebase Crashlytics, without your location.</p>
      <h2>Who sees what</h2>
      <p>Members who know your exact handle can see your name.</p>
      <p>When you follow each other, a friend also sees whether you're at the gym and since when, your minutes today, and when your day ends, which hints at your time zone. Pausing sharing or blocking them hides this at once.</p>
      <p>No other member sees your gyms, past visits, diary or e-mail address.</p>
      <h2 id="delete-account">Delete your account</h2>
      <p>In the app, open <strong>Settings</strong> and choose <strong>Delete account</strong>. Everything listed above is removed at once. To keep a copy, choose <strong>Export my data</strong> first.</p>
      ${supportEmail ? renderContact(supportEmail) : ''}`,
  );
}
