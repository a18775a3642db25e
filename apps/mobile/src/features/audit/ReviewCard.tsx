import { getReview, type ReviewState } from '@hei/register';
import { authorAndSender, dotted, formatInstant, t, type Review } from '@hei/shared';
import { useState, type ReactElement } from 'react';
import { Badge, Button, Card, Row, Stack, Text } from '../../components';
import { Caption } from '../../components/Text';
import { useCan } from '../../hooks/useCan';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { ReviewDialog } from './ReviewDialog';

const STATUS_LOOKS = {
  waiting: { tone: 'neutral', icon: 'hourglass-outline' },
  'sent-back': { tone: 'warning', icon: 'arrow-undo' },
  'signed-off': { tone: 'pass', icon: 'checkmark-done' },
} as const;

export function ConcernBadges({ concerns }: Pick<ReviewState, 'concerns'>): ReactElement | null {
  if (concerns.length === 0) return null;
  return (
    <Row gap="xs">
      {concerns.map((concern) => (
        <Badge key={concern} tone={concern === 'failed' ? 'fail' : 'warning'} label={t(`review.concern.${concern}`)} />
      ))}
    </Row>
  );
}

export function ReviewCard({ inspectionId }: { inspectionId: string }): ReactElement | null {
  const review = useRegisterQuery(getReview, inspectionId).data;
  const mayReview = useCan('review-inspection');
  const [outcome, setOutcome] = useState<Review['outcome']>();
  if (!review) return null;
  const { status, concerns, steps } = review;
  const offered = (['signed-off', 'sent-back', 'answered'] as const).filter((next) =>
    next === 'answered' ? status === 'sent-back' : mayReview && next !== status,
  );
  return (
    <Card
      title={t('review.heading')}
      action={<Badge {...STATUS_LOOKS[status]} label={t(`review.status.${status}`)} testID="review-status" />}
      testID="review-card"
    >
      <ConcernBadges concerns={concerns} />
      {steps.map((step) => (
        <Stack key={step.id} gap="xs">
          <Caption>
            {dotted(
              t(`review.outcome.${step.outcome}`),
              authorAndSender(step.createdBy, step.sentBy),
              formatInstant(step.createdAt),
            )}
          </Caption>
          {!!step.comment && <Text>{step.comment}</Text>}
        </Stack>
      ))}
      {steps.length === 0 && <Caption>{t('review.holdsNoDate')}</Caption>}
      {offered.length > 0 && (
        <Row>
          {offered.map((next) => (
            <Button
              key={next}
              variant="outlined"
              label={t(`review.action.${next}`)}
              needs={next === 'answered' ? 'inspect' : 'review-inspection'}
              testID={`review-${next}`}
              onPress={() => setOutcome(next)}
            />
          ))}
        </Row>
      )}
      {outcome && (
        <ReviewDialog inspectionIds={[inspectionId]} outcome={outcome} onClose={() => setOutcome(undefined)} />
      )}
    </Card>
  );
}
