import { text, timeZoneSchema, uuid } from '@tenleaf/rules/schemas';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { object } from 'yup';
import { childParams, namedChild } from '../children/findChild.js';
import { dayIn } from '../practice/calendar.js';
import { listAdjustments } from './adjustments.js';
import { readSessionAnswers } from './answers.js';
import { readChapter } from './chapters.js';
import { readCourseMap } from './courseMap.js';
import { openReport } from './openReport.js';
import { readOverview } from './overview.js';
import { listRepeatedMistakes } from './repeatedMistakes.js';
import { listSessions, readChart, readPage } from './sessionLog.js';

const optionalId = uuid().optional();
const optionalDay = text().test({
  message: 'This must be a day, such as 2027-01-31.',
  skipAbsent: true,
  test: (day) => /^[12]\d{3}-\d\d-\d\d$/.test(day) && isValid(parseISO(day)),
});

/** A call that reads one report on a child: `read(report, params and query, context)`. */
function reportRoute(path, { params = {}, query = {} }, read) {
  return {
    method: 'get',
    path: `/children/:id/${path}`,
    access: 'signedIn',
    schemas: { params: childParams.shape(params), query: object(query) },
    async handler(context, request) {
      const report = await openReport(context, namedChild(request));
      return read(report, { ...request.params, ...request.query }, context);
    },
  };
}

export const dashboardRoutes = [
  reportRoute(
    'dashboard',
    { query: { timeZone: timeZoneSchema } },
    (report, { timeZone }, { clock }) => readOverview(report, dayIn(timeZone, clock.now())),
  ),
  reportRoute('chart', { query: { from: optionalDay } }, async (report, { from }) => ({
    sessions: await readChart(report, from),
  })),
  reportRoute(
    'log',
    { query: { before: optionalId, from: optionalDay, unitId: optionalId, lessonId: optionalId } },
    (report, filters) => readPage((limit) => listSessions(report, { ...filters, limit })),
  ),
  reportRoute('log/:sessionId', { params: { sessionId: uuid() } }, (report, { sessionId }) =>
    readSessionAnswers(report, sessionId),
  ),
  reportRoute('adjustments', { query: { before: optionalId } }, (report, { before }) =>
    readPage((limit) => listAdjustments(report, { before, limit })),
  ),
  reportRoute(
    'chapter',
    { query: { name: text().required('Name a chapter.') } },
    (report, { name }) => readChapter(report, name),
  ),
  reportRoute('mistakes', {}, async (report) => ({
    mistakes: await listRepeatedMistakes(report, { everyMatch: true }),
  })),
  reportRoute('course', {}, readCourseMap),
];
