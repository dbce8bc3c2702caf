import { createRequire } from 'node:module';

// The mobile package is CommonJS, so its named exports cannot be imported from an ES module.
const require = createRequire(import.meta.url);

export const { i18n } = require('../../../mobile/src/i18n');
export const { getResources } = require('../../../mobile/src/i18n/resources');
export const { colors } = require('../../../mobile/src/theme/colors');
export const {
  MAX_FONT_SCALE,
  MAX_TAB_LABEL_SCALE,
  MIN_TAP_SIZE,
} = require('../../../mobile/src/theme/metrics');
