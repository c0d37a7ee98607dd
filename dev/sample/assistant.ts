import type {Sample} from './Sample';

export async function seedAssistant(_sample: Sample) {}
