import carving1 from './carving-1.webp';
import carving2 from './carving-2.webp';
import colouring1 from './colouring-1.webp';
import colouring2 from './colouring-2.webp';
import history1 from './history-1.webp';
import history2 from './history-2.webp';
import pattern1 from './pattern-1.webp';
import pattern2 from './pattern-2.webp';
import performing1 from './performing-1.webp';
import performing2 from './performing-2.webp';

export const LESSON_PICTURES: Record<string, number> = {
  'history-1': history1,
  'history-2': history2,
  'pattern-1': pattern1,
  'pattern-2': pattern2,
  'carving-1': carving1,
  'carving-2': carving2,
  'colouring-1': colouring1,
  'colouring-2': colouring2,
  'performing-1': performing1,
  'performing-2': performing2,
};
