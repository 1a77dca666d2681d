import { BOROUGHS } from '../core/city.constants';
import type { Landmark } from './gazetteer.types';
import { LANDMARK_TABLES } from './landmark.data';
import { parseLandmarkTable } from './table.parser';

export const LANDMARKS: Landmark[] = BOROUGHS.flatMap(borough =>
  parseLandmarkTable(LANDMARK_TABLES[borough], borough),
);
