import { createDeletionRouter } from './accountDeletion.js';
import { createInvitePageRouter } from './invitePage.js';
import { createLegalRouter } from './legal.js';
import { createWellKnownRouter } from './wellKnown.js';

/** What the server serves to browsers and operating systems, outside the API. */
export const PAGE_ROUTER_FACTORIES = [
  createInvitePageRouter,
  createDeletionRouter,
  createLegalRouter,
  createWellKnownRouter,
];
