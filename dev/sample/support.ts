import type {Sample} from './Sample';

export async function seedSupport(_sample: Sample) {}
