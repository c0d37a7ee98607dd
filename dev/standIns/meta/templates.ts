import {Router} from 'express';

export const templatesStandIn = () => Router();
