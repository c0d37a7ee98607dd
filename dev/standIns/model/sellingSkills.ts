import type {Skills} from './Skill';

export const sellingSkills: Skills = {};
