import { publicApi, signedInApi } from '../api/implementers';
import { createFeedback } from './create-feedback';
import { deleteAccount } from './delete-account';
import { exportAccount } from './export-account';
import { getAccountOverview } from './get-account-overview';
import { updateProfile } from './update-profile';

const { account, feedback } = signedInApi;

export const accountHandlers = {
  get: account.get.handler(({ context }) => context.user),
  getOverview: account.getOverview.handler(({ context }) =>
    getAccountOverview(context.dependencies, context),
  ),
  update: account.update.handler(({ context, input }) =>
    updateProfile(context.dependencies, context.user, input),
  ),
  export: account.export.handler(({ context }) =>
    exportAccount(context.dependencies, context.user),
  ),
  delete: account.delete.handler(({ context }) =>
    deleteAccount(context.dependencies, context.user),
  ),
};

export const feedbackHandlers = {
  create: feedback.create.handler(({ context, input }) =>
    createFeedback(context.dependencies, context.user, input),
  ),
};

export const legalHandlers = {
  getLinks: publicApi.legal.getLinks.handler(({ context }) => context.dependencies.legalLinks),
};
