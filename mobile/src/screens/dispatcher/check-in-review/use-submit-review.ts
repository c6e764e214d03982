import type { CheckIn, ReviewRequest } from '@waypost/domain/check-in';
import { useOverlay } from '../../../components/ui';
import { useClientId } from '../../../hooks/use-client-id';
import { useReviewCheckInMutation } from '../../../store/check-ins-api';

type Review = Omit<ReviewRequest, 'clientId'>;

/** Returns the function that submits a review of `checkIn`, and rejects when the server refuses it. */
export function useSubmitReview({ id, taskId }: CheckIn): (review: Review) => Promise<void> {
  const { showToast } = useOverlay();
  const addClientId = useClientId();
  const [reviewCheckIn] = useReviewCheckInMutation();

  return async (review) => {
    await reviewCheckIn(addClientId({ checkInId: id, taskId, ...review })).unwrap();
    showToast(review.state === 'confirmed' ? 'Check-in confirmed' : 'Check-in rejected');
  };
}
