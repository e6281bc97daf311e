// An older phone may not know a newer zone's name, and then shows its own time.
const createFormatter = (
  options: Intl.DateTimeFormatOptions,
  timeZone: string,
) => {
  try {
    return new Intl.DateTimeFormat('en-US', { ...options, timeZone });
  } catch {
    return new Intl.DateTimeFormat('en-US', options);
  }
};

// Building a formatter costs far more than using one, so each is kept by zone.
const formatterByZone = (options: Intl.DateTimeFormatOptions) => {
  const formatters = new Map<string, Intl.DateTimeFormat>();
  return (timeZone: string) => {
    const key = timeZone.toLowerCase();
    const formatter = formatters.get(key) ?? createFormatter(options, timeZone);
    formatters.set(key, formatter);
    return formatter;
  };
};

const dateIn = formatterByZone({
  weekday: 'short',
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});
const timeIn = formatterByZone({ hour: 'numeric', minute: '2-digit' });
const digitsIn = formatterByZone({
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  second: '2-digit',
  hourCycle: 'h23',
});

type Moment = string | Date;

/** "Wed, Jan 6, 2027" at the site. */
export const siteDate = (moment: Moment, timeZone: string) =>
  dateIn(timeZone).format(new Date(moment));

/** "2:30 PM" at the site. */
export const siteTime = (moment: Moment, timeZone: string) =>
  timeIn(timeZone).format(new Date(moment));

/** "Wed, Jan 6, 2027 · 2:30 PM" at the site. */
export const siteDateAndTime = (
  moment: Moment,
  timeZone: string,
  between = ' · ',
) => siteDate(moment, timeZone) + between + siteTime(moment, timeZone);

/** "2027-01-06T14:30:05" on the site's wall clock. */
export const siteWallClock = (moment: Moment, timeZone: string) => {
  const [month, day, year, ...time] = digitsIn(timeZone)
    .format(new Date(moment))
    .split(/\D+/);
  return `${year}-${month}-${day}T${time.slice(0, 3).join(':')}`;
};

/** "2027-01-06" at the site: what the date filter compares. */
export const siteDay = (moment: Moment, timeZone: string) =>
  siteWallClock(moment, timeZone).slice(0, 10);

/** "2027-01-06 14.30.05" at the site, which every file system takes in a name. */
export const siteFileTime = (moment: Moment, timeZone: string) =>
  siteWallClock(moment, timeZone).replace('T', ' ').replace(/:/g, '.');
