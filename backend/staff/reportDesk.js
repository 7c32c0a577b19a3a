import { reportOutcomeSchema } from '#rules/schemas/report.js';
import { pageQuery } from '../core/paging.js';
import { closeReport, openReports, reportFile } from '../reports/queue.js';
import { reportPage, reportsPage } from './reportPages.js';

/** The panel's pages for reports. Its options are the panel's own form helpers. */
export async function reportDesk(app, { ctx, show, valid, idOf }) {
  app.get('/reports', async ({ query }, reply) =>
    show(reply, reportsPage, { ...(await openReports(ctx, valid(pageQuery, query))), saved: 'saved' in query }),
  );

  app.get('/reports/:id', async (request, reply) =>
    show(
      reply,
      reportPage,
      await reportFile(ctx, request.session.user, idOf(request), valid(pageQuery, request.query)),
    ),
  );

  app.post('/reports/:id', async (request, reply) => {
    await closeReport(ctx, request.session.user, idOf(request), valid(reportOutcomeSchema, request.body));
    return reply.redirect('/staff/reports?saved', 303);
  });
}
