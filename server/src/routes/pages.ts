import {fileURLToPath} from 'node:url';
import express, {Router} from 'express';
import type {Context} from '../context.ts';
import {
  getAndroidAssetLinks,
  getAppleAssociation,
} from '../pages/associations.ts';
import {renderInvalidInvitePage, renderInvitePage} from '../pages/invite.ts';
import {renderPrivacyPage} from '../pages/privacy.ts';
import {HANDLE_PATTERN} from '../rules/limits.ts';
import {normalizeHandle} from '../rules/normalization.ts';

const ASSET_DIRECTORY = fileURLToPath(new URL('../../public', import.meta.url));

/** What browsers and operating systems request. None of it reads the database. */
export function createPageRouter({config}: Context): Router {
  return Router()
    .use('/assets', express.static(ASSET_DIRECTORY))
    .get('/invite/:handle', (request, response) => {
      const handle = normalizeHandle(request.params.handle);
      if (HANDLE_PATTERN.test(handle)) {
        response.send(renderInvitePage(handle));
      } else {
        response.status(404).send(renderInvalidInvitePage());
      }
    })
    .get('/privacy', (_request, response) => {
      response.send(renderPrivacyPage(config.supportEmail));
    })
    .get('/.well-known/apple-app-site-association', (_request, response) => {
      response.json(getAppleAssociation(config));
    })
    .get('/.well-known/assetlinks.json', (_request, response) => {
      response.json(getAndroidAssetLinks(config));
    });
}
