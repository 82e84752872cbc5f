import { publicApi, signedInApi } from '../api/implementers';
import { toSinglePage } from '../api/paging';
import { createReport } from './create-report';
import { createOperatorRequest } from './create-request';
import { decideReport } from './decide-report';
import { decideRequest } from './decide-request';
import { listFeedback } from './list-feedback';
import { listReports } from './list-reports';
import { listOpenRequests, listOwnRequests } from './list-requests';

export const moderationHandlers = {
  operatorRequests: {
    create: signedInApi.operatorRequests.create.handler(({ context, input }) =>
      createOperatorRequest(context.dependencies, context.user, input),
    ),
    listForCurrentUser: signedInApi.operatorRequests.listForCurrentUser.handler(
      async ({ context }) =>
        toSinglePage(await listOwnRequests(context.dependencies, context.user)),
    ),
  },
  reports: {
    create: publicApi.reports.create.handler(({ context, input }) =>
      createReport(context.dependencies, context.clientAddress, input),
    ),
  },
  moderation: {
    listOpenRequests: signedInApi.moderation.listOpenRequests.handler(({ context, input }) =>
      listOpenRequests(context.dependencies, context.user, input.cursor),
    ),
    decideRequest: signedInApi.moderation.decideRequest.handler(({ context, input }) =>
      decideRequest(context.dependencies, context.user, input),
    ),
    listReports: signedInApi.moderation.listReports.handler(({ context, input }) =>
      listReports(context.dependencies, context.user, input),
    ),
    decideReport: signedInApi.moderation.decideReport.handler(({ context, input }) =>
      decideReport(context.dependencies, context.user, input),
    ),
    listFeedback: signedInApi.moderation.listFeedback.handler(({ context, input }) =>
      listFeedback(context.dependencies, context.user, input.cursor),
    ),
  },
};
