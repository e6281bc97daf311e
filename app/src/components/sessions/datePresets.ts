import { DAY, toIso } from '@work-photos/shared/durations';
import { siteDay } from '@work-photos/shared/format/siteTime';
import { device } from '../../device/device';

const daysBefore = (day: string, count: number) =>
  toIso(Date.parse(day) - count * DAY).slice(0, 10);
const firstOfMonth = (day: string) => `${day.slice(0, 8)}01`;

/** The ranges that people ask for most, as of now. */
export const datePresets = () => {
  const { clock } = device;
  const today = siteDay(toIso(clock.now()), clock.timeZone());
  const endOfLastMonth = daysBefore(firstOfMonth(today), 1);
  return [
    { label: 'Last 7 days', from: daysBefore(today, 6), to: today },
    { label: 'This month', from: firstOfMonth(today), to: today },
    {
      label: 'Last month',
      from: firstOfMonth(endOfLastMonth),
      to: endOfLastMonth,
    },
  ];
};
