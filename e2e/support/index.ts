export { expect } from '@playwright/test';
export { onBothPlatforms, test } from './fixtures';
export { THREE_APPS } from './steps';
