import type { Lesson } from '@/types/lesson';
import { carving } from './carving';
import { colouring } from './colouring';
import { history } from './history';
import { pattern } from './pattern';
import { performing } from './performing';

export const LESSONS: Lesson[] = [history, pattern, carving, colouring, performing];
