import { afterAll, beforeAll, expect, test } from 'vitest';
import { createDeployment, createProductionTeam } from '../support/production-server';
import { connectTestSocket, sendTestMessages } from '../support/test-socket';
import { createTestTask } from '../support/test-tasks';

// Two production processes on one database. The team's HTTP clients use the first.
let deployment, firstServer, secondServer, team;

beforeAll(async () => {
  deployment = await createDeployment();
  firstServer = await deployment.startServer();
  secondServer = await deployment.startServer();
  team = await createProductionTeam(deployment, firstServer);
});

afterAll(() => deployment.close());

test('delivers a message to a user on another process', async () => {
  const socket = await connectTestSocket(secondServer.url, team.employee.token);
  const [message] = await sendTestMessages(firstServer.url, team.dispatcher, team.employee.id, ['Call me']);
  expect((await socket.waitForFrame('message')).message).toEqual(message);
});

test('delivers a read receipt to a user on another process', async () => {
  const dispatcherSocket = await connectTestSocket(firstServer.url, team.dispatcher.token);
  const employeeSocket = await connectTestSocket(secondServer.url, team.employee.token);
  const { threadId, sequenceNumber } = (await employeeSocket.sendMessage({ text: 'Done' })).message;
  dispatcherSocket.sendFrame({ type: 'read', threadId, sequenceNumber });
  expect(await employeeSocket.waitForFrame('read')).toMatchObject({ threadId, sequenceNumber });
});

test('delivers a task change to a user on another process', async () => {
  const socket = await connectTestSocket(secondServer.url, team.employee.token);
  const task = await createTestTask(team);
  expect((await socket.waitForFrame('task_changed')).taskIds).toEqual([task.id]);
});

test('closes a socket when the operator command ends the subscription', async () => {
  const { company, employee } = await createProductionTeam(deployment, firstServer);
  const socket = await connectTestSocket(secondServer.url, employee.token);
  await deployment.runOperator('set-subscription', `--company-id=${company.id}`, '--active=false');
  expect(await socket.closed).toEqual({ code: 4403, reason: 'subscription_inactive' });
});
