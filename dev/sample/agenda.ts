import type {Sample} from './Sample';

export async function seedAgenda(_sample: Sample) {}
