import type {Feature} from '@server/core/Feature';
import {createWorkspace} from './createWorkspace';
import {exportWorkspace} from './exportWorkspace';
import {dismissFailedJob, retryFailedJob} from './failedJobs';
import {setLogo, updateWorkspace} from './updateWorkspace';

export const workspaceFeature: Feature = {
  name: 'workspace',
  commands: [
    createWorkspace,
    updateWorkspace,
    setLogo,
    exportWorkspace,
    retryFailedJob,
    dismissFailedJob,
  ],
};
