import type {Feature} from '@server/core/Feature';
import {createWorkspace} from './createWorkspace';

export const workspaceFeature: Feature = {name: 'workspace', commands: [createWorkspace]};
