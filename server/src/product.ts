export const PRODUCT_NAME = 'Gym Check Friend';
export const APPLICATION_ID = 'com.gymcheckfriend';
export const URL_SCHEME = 'gymcheckfriend';
