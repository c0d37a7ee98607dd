import type {Sample} from './Sample';

export async function seedCampaigns(_sample: Sample) {}
