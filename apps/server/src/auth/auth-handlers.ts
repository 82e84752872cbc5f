import { publicApi, signedInApi } from '../api/implementers';
import { requestCode, signOut, verifyCode } from './sign-in';

export const authHandlers = {
  requestCode: publicApi.auth.requestCode.handler(({ context, input }) =>
    requestCode(context.dependencies, input, context.clientAddress),
  ),
  verifyCode: publicApi.auth.verifyCode.handler(({ context, input }) =>
    verifyCode(context.dependencies, input),
  ),
  signOut: signedInApi.auth.signOut.handler(({ context }) =>
    signOut(context.dependencies, context),
  ),
};
