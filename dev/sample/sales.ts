import type {Sample} from './Sample';

export async function seedSales(_sample: Sample) {}
