import { PLACE_TOPICS } from './place-topics';
import { PRACTICAL_TOPICS } from './practical-topics';

export const TOPICS = [...PRACTICAL_TOPICS, ...PLACE_TOPICS];
