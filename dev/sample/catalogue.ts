import type {Sample} from './Sample';

export async function seedCatalogue(_sample: Sample) {}
