import { format } from 'date-fns/format';

import { Banner } from '@/components/ui/banner';
import { dateOfDay } from '@/lib/calendar-day';

interface ClockBehindBannerProps {
  lastDay: number | undefined;
  today: number;
}

export function ClockBehindBanner({ lastDay, today }: ClockBehindBannerProps) {
  // A flight west can put yesterday's session on tomorrow's date.
  if (lastDay === undefined || lastDay <= today + 1) return null;
  return (
    <Banner
      tone="warning"
      title="Check this device’s date"
      message={`Your last session is dated ${format(dateOfDay(lastDay), 'd MMMM yyyy')}, and new ones are filed after it. If that date is the wrong one, correct it in History.`}
    />
  );
}
