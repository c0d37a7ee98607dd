import type {Skills} from './Skill';

export const reportSkills: Skills = {};
