import type {Sample} from './Sample';

export async function seedHistory(_sample: Sample) {}
