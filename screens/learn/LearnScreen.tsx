import type { ReactElement } from 'react';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SummaryPanel } from '../../components/layout/SummaryPanel';
import { LinkRow } from '../../components/lists/ListRow';
import { Caption } from '../../components/text';
import { useCompletedWalkthroughIds } from '../../contexts/learn/useCompletedWalkthroughIds';
import { WALKTHROUGHS } from '../../model/learn/walkthroughs';
import type { ScreenProps } from '../../navigation/routes';

export function LearnScreen({
  navigation,
}: ScreenProps<'Learn'>): ReactElement {
  const completedIds = useCompletedWalkthroughIds();
  return (
    <Screen>
      <HeaderPanel title="Learn" />
      <ScrollContent>
        <SummaryPanel>
          <Caption $align="center">
            Try each job on a practice gig. Nothing you do here goes into your
            books.
          </Caption>
        </SummaryPanel>
        {WALKTHROUGHS.map(({ id, title, summary }, walkthroughIndex) => {
          const isCompleted = completedIds.includes(id);
          return (
            <LinkRow
              key={id}
              icon={isCompleted ? 'check-circle' : 'play-circle-outline'}
              iconColor={isCompleted ? 'income' : 'accent'}
              title={title}
              subtitle={isCompleted ? `Done · ${summary}` : summary}
              onPress={() =>
                navigation.navigate('Walkthrough', { walkthroughIndex })
              }
            />
          );
        })}
      </ScrollContent>
    </Screen>
  );
}
