import type {Feature} from '@server/core/Feature';
import {dropFile} from '@server/core/files/fileLifetime';
import {react} from '@server/core/store/Unit';
import {exportProducts} from './exportProducts';
import {productImportFlow} from './importProducts';
import {productCommands} from './productCommands';
import {sharingCommands} from './sharing';

const dropUnusedPhotos = react('products', ({before, after}, unit) =>
  before?.photos
    .filter(fileId => !after?.photos.includes(fileId))
    .forEach(fileId => dropFile(unit, fileId)),
);

export const catalogueFeature: Feature = {
  name: 'catalogue',
  commands: [...productCommands, ...sharingCommands, ...productImportFlow.commands, exportProducts],
  jobs: productImportFlow.jobs,
  reactions: [dropUnusedPhotos],
};
