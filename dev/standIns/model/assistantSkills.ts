import {customerReply} from './customerReply';
import {leadScore} from './leadScore';
import type {Skills} from './Skill';

export const assistantSkills: Skills = {customer_reply: customerReply, lead_score: leadScore};
