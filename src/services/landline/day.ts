import { formatDate } from '../../i18n/format';

/** A bare date would be read as UTC, and show as the day before in the west. */
export const formatDay = (day: string) => formatDate(`${day}T12:00:00`);
