import {Router} from 'express';
import type {Backend} from '../backend/Backend';

/** The page at /providers, where a developer reviews templates as Meta and publishes DNS records. */
export const providerPage = (_backend: Backend): Router => Router();
