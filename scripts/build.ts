import {buildRelease} from './buildRelease';

void buildRelease('functions/dist');
