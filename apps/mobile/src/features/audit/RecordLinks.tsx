import { countReviews } from '@hei/register';
import { t } from '@hei/shared';
import type { ReactElement } from 'react';
import { LinkRow, RowsCard } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCan } from '../../hooks/useCan';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';

const LINKS = [
  { route: 'Reviews', words: 'review', icon: 'checkmark-done-outline' },
  { route: 'Competence', words: 'competence', icon: 'school-outline' },
  { route: 'Certificates', words: 'certificates', icon: 'ribbon-outline' },
  { route: 'Activity', words: 'activity', icon: 'time-outline' },
] as const;

export function RecordLinks(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <RowsCard>
      {LINKS.map(({ route, words, icon }) => (
        <LinkRow
          key={route}
          icon={icon}
          title={t(`${words}.title`)}
          subtitle={t(`${words}.summary`)}
          testID={`records-${words}`}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </RowsCard>
  );
}

/** For Home: the review work that waits for this person. */
export function ReviewNotices(): ReactElement | null {
  const navigation = useAppNavigation();
  const { waiting = 0, sentBack = 0, author } = useRegisterQuery(countReviews).data ?? {};
  const toReview = useCan('review-inspection') ? waiting : 0;
  if (toReview + sentBack === 0) return null;
  return (
    <RowsCard>
      {sentBack > 0 && (
        <LinkRow
          icon="arrow-undo-outline"
          tone="warning"
          title={t('review.sentToYou', { count: sentBack })}
          testID="home-sent-back"
          onPress={() => navigation.navigate('Reviews', { status: 'sent-back', inspector: author })}
        />
      )}
      {toReview > 0 && (
        <LinkRow
          icon="checkmark-done-outline"
          title={t('review.waiting', { count: toReview })}
          testID="home-reviews"
          onPress={() => navigation.navigate('Reviews')}
        />
      )}
    </RowsCard>
  );
}
