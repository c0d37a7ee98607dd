import type {Sample} from './Sample';

export async function seedChannels(_sample: Sample) {}
