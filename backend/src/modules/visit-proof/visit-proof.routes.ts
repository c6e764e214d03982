import { idParamsSchema } from '@waypost/domain/primitives';
import { defineRoute, type Route } from '../../http/route';
import { sendStream } from '../../http/send-stream';
import { renderProof } from './render-proof';
import { getProofContent } from './visit-proof.service';

export const visitProofRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/tasks/:id/proof.pdf',
    summary: "Download a task's proof of visit, for the client",
    rateLimit: 'export',
    access: 'dispatcher',
    params: idParamsSchema,
    responseContentType: 'application/pdf',
    async handle(context, { params, response }) {
      const content = await getProofContent(context, params.id);
      response.attachment(`proof-of-visit-${content.taskNumber}.pdf`);
      await sendStream(response, renderProof(context, content));
    },
  }),
];
