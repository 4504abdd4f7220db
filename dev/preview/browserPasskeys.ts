import {createUnsupportedPasskeys} from '../fakes/fakePasskeys';

export const browserPasskeys = createUnsupportedPasskeys();
