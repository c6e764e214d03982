import { once } from 'node:events';
import { runProgram } from '@waypost/backend/run-program';
import express from 'express';
import { createTestCompany } from '../test-company';
import { startTestServer } from '../test-server';

await runProgram(async () => {
  const fixtureRouter = express
    .Router()
    .post('/test/companies', express.json(), async (request, response) => {
      response.json(await createTestCompany(server, request.body));
    })
    .get('/test/codes/:email', (request, response) => {
      response.json({ code: server.mailer.getLastCode(request.params.email) });
    });
  const server = await startTestServer({ middleware: [fixtureRouter] });

  process.send(server.url);
  await once(process, 'disconnect');
  await server.close();
});
