import type {Skills} from './Skill';

export const assistantSkills: Skills = {};
