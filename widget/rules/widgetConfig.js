import { MS_PER_MINUTE } from '../../common/rules/calendar.js';

export const WIDGET_NAME = 'NearbyMuseums';
export const REFRESH_INTERVAL_MS = 30 * MS_PER_MINUTE;
