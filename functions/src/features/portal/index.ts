import compression from 'compression';
import express, {Router, type RequestHandler} from 'express';
import helmet from 'helmet';
import type {Feature} from '@server/core/Feature';

const signInScripts = ['https://accounts.google.com/gsi/', 'https://appleid.cdn-apple.com'];
const firebaseApis = [
  'https://firestore.googleapis.com',
  'https://identitytoolkit.googleapis.com',
  'https://securetoken.googleapis.com',
];
/** Instagram's media may not be copied, so it is shown from wherever Meta keeps it. */
const mediaSources = ["'self'", 'blob:', 'data:', 'https:'];

/** Serves the built portal. Every address without a file extension is one of its screens. */
export function servePortal(directory: string, functionsOrigin: string): RequestHandler {
  return Router()
    .use(
      compression(),
      helmet.contentSecurityPolicy({
        directives: {
          scriptSrc: ["'self'", ...signInScripts],
          connectSrc: ["'self'", 'blob:', functionsOrigin, ...firebaseApis, ...signInScripts],
          frameSrc: ["'self'", ...signInScripts],
          imgSrc: mediaSources,
          mediaSrc: mediaSources,
        },
      }),
      // Google's and Apple's sign-in windows answer through their opener, and check its origin.
      helmet.crossOriginOpenerPolicy({policy: 'same-origin-allow-popups'}),
      helmet.referrerPolicy({policy: 'strict-origin'}),
    )
    .use('/assets', express.static(`${directory}/assets`, {immutable: true, maxAge: '1y'}))
    .use(express.static(directory, {dotfiles: 'allow'}))
    .get(/^[^.]*$/, (_request, response) => response.sendFile('index.html', {root: directory}));
}

/** Comes last, since it answers whatever no other feature has. */
export const portalFeature = (portal: RequestHandler): Feature => ({
  name: 'portal',
  routes: router => router.use(portal),
});
