import type { FeedbackInput, User } from '@restaurant-finder/domain';

import { enforceRateLimit } from '../api/rate-limit';
import type { Dependencies } from '../dependencies';

const FEEDBACK_PER_USER = { name: 'feedback.create', maxRequestsPerHour: 10 };

export async function createFeedback(
  dependencies: Dependencies,
  user: User,
  { text, appVersion }: FeedbackInput,
): Promise<void> {
  await enforceRateLimit(dependencies, FEEDBACK_PER_USER, user.id);
  await dependencies.database
    .insertInto('feedback')
    .values({ userId: user.id, text, appVersion, createdAt: dependencies.clock.now() })
    .execute();
}
