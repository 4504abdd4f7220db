import type {Coordinate} from '../../src/domain/types';

/** The demo user's gym. */
export const GYM_POSITION: Coordinate = {lat: 53.5436, lng: 9.9885};
/** About 700 m from the gym. A new phone starts here. */
export const HOME_POSITION: Coordinate = {lat: 53.55, lng: 9.9885};
/** About 2 km from both. */
export const DISTANT_POSITION: Coordinate = {lat: 53.547, lng: 10.02};
