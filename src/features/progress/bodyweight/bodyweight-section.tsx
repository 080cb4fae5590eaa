import { Card } from '@/components/ui/card';
import { Disclosure } from '@/components/ui/disclosure';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useQuery } from '@/db/hooks/use-query';
import { bodyWeights } from '@/db/schema/tracking.schema';
import { BodyweightSheet } from '@/features/progress/bodyweight/bodyweight-sheet';
import {
  loadBodyweight,
  loadWeighedSpan,
  type Bodyweight
} from '@/features/progress/bodyweight/bodyweight.repository';
import { SeriesChart } from '@/features/progress/chart/series-chart';
import { SeriesList } from '@/features/progress/chart/series-list';
import { useRange } from '@/features/progress/chart/use-range';
import { NoteCard } from '@/features/progress/components/note-card';
import { QueryState } from '@/features/progress/components/query-state';
import { useEntry } from '@/features/progress/hooks/use-entry';
import { useSettings } from '@/features/settings/hooks/use-settings';
import { useFirstVisibleDay } from '@/features/tier/hooks/use-tier';
import { FREE_HISTORY_DAYS } from '@/features/tier/tier.policy';
import { useToday } from '@/lib/use-now';

export function BodyweightSection() {
  const today = useToday();
  const firstVisibleDay = useFirstVisibleDay();
  const { data: span } = useQuery(loadWeighedSpan);
  const range = useRange('Bodyweight range', span?.last ?? today);
  const query = useQuery(loadBodyweight, range.firstDay, useSettings().unit);
  const sheet = useEntry<Bodyweight>(bodyWeights, 'Bodyweight deleted');
  const { entries = [], series } = query.data ?? {};

  return (
    <Section
      title="Bodyweight"
      action={{ label: 'Add weight', onPress: () => sheet.edit() }}
    >
      {!series ? (
        <QueryState query={query} />
      ) : entries.length === 0 ? (
        <NoteCard>Add your weight now and then to see its trend.</NoteCard>
      ) : (
        <Card className="pb-0">
          <SeriesChart series={series}>{range.control}</SeriesChart>
          <Disclosure title="Entries">
            <SeriesList
              series={series}
              onPressDay={on =>
                sheet.edit(entries.find(({ day }) => day === on))
              }
            />
          </Disclosure>
        </Card>
      )}
      {(span?.first ?? today) < firstVisibleDay && (
        <Text variant="label" tone="muted">
          {`The free plan shows ${FREE_HISTORY_DAYS} days. Older weights are kept.`}
        </Text>
      )}
      <BodyweightSheet key={sheet.key} entries={entries} {...sheet.props} />
    </Section>
  );
}
