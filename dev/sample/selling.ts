import type {Sample} from './Sample';

export async function seedSelling(_sample: Sample) {}
