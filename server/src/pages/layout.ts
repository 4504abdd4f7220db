import escapeHtml from 'escape-html';
import {PRODUCT_NAME} from '../product.ts';

/** `title` is plain text. The caller escapes each value in `contentHtml`. */
export function renderPage(title: string, contentHtml: string): string {
  const titleHtml = escapeHtml(title);
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta property="og:site_name" content="${PRODUCT_NAME}">
    <meta property="og:title" content="${titleHtml}">
    <title>${titleHtml} · ${PRODUCT_NAME}</title>
    <link rel="icon" href="/assets/logo.svg">
    <link rel="stylesheet" href="/assets/pages.css">
  </head>
  <body>
    <header>
      <img src="/assets/logo.svg" alt="" width="72" height="72">
      ${PRODUCT_NAME}
    </header>
    <main>
      <h1>${titleHtml}</h1>
      ${contentHtml}
    </main>
  </body>
</html>`;
}
