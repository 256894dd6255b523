import { clientIdSchema, sessionUploadSchema, timeZoneSchema } from '@tenleaf/rules/schemas';
import { object } from 'yup';
import { childParams, namedChild } from '../children/findChild.js';
import { issuePlan } from './issuePlan.js';
import { storeSession } from './storeSession.js';

function presentStored({ child, session, unitResult, adjustment, week }) {
  const { id, clientId, kind, status, correct, total, day } = session;
  return {
    session: { id, clientId, kind, status, correct, total, day },
    unitResult: unitResult && { score: correct / total, passed: unitResult.passed },
    adjustment: adjustment && {
      fromGrade: adjustment.fromGrade,
      toGrade: adjustment.toGrade,
      reason: adjustment.reason,
    },
    recommendedGrade: child.recommendedGrade,
    currentUnitId: child.currentUnitId,
    week,
  };
}

export const practiceRoutes = [
  {
    method: 'get',
    path: '/children/:id/plan',
    access: 'signedIn',
    schemas: { params: childParams, query: object({ timeZone: timeZoneSchema }) },
    handler: (context, request) => issuePlan(context, namedChild(request), request.query.timeZone),
  },
  {
    method: 'put',
    path: '/children/:id/sessions/:clientId',
    access: 'signedIn',
    schemas: { params: childParams.shape({ clientId: clientIdSchema }), body: sessionUploadSchema },
    async handler(context, request) {
      const { params, body } = request;
      return presentStored(await storeSession(context, namedChild(request), params.clientId, body));
    },
  },
];
