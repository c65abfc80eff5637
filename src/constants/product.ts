import app from '../../app.json';

export const PRODUCT = app.displayName;
