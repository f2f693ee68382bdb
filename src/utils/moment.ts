// This build omits historical zone data, which is 692 KB of the bundle.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

export { moment };

/** Interprets `value` in `timeZone`, or in the system zone when moment has no data for it. */
export function createZonedMoment(value: Date | string | number, timeZone: string): moment.Moment {
  return moment.tz.zone(timeZone) ? moment.tz(value, timeZone) : moment(value);
}
