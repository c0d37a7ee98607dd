import type {Sample} from './Sample';

export async function seedContacts(_sample: Sample) {}
