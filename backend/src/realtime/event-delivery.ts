// Turns the events of all backend processes into frames for the sockets of this one.
import { ApiError } from '@waypost/domain/errors';
import type { ServerFrame } from '@waypost/domain/socket-frames';
import type { CompanyScope, Database } from '../database/database';
import { listMessagesByIds } from '../modules/chat/messages.queries';
import { findCompanyById } from '../modules/companies/companies.queries';
import { listUsersByIds } from '../modules/users/users.queries';
import { listPositions } from './positions.queries';
import type { ServerEvent } from './server-events';
import type { SubscriberRegistry } from './subscriber-registry';

interface DeliveryScope extends CompanyScope {
  registry: SubscriberRegistry;
}

/** Sends `frame` to the company's dispatchers and to the users of `userIds`. */
function broadcastFrame({ registry, company }: DeliveryScope, userIds: string[], frame: ServerFrame): void {
  const frameText = JSON.stringify(frame);
  for (const { connection } of registry.listRecipients(company.id, userIds)) connection.sendText(frameText);
}

async function deliverMessage(scope: DeliveryScope, messageId: string): Promise<void> {
  const [message] = await listMessagesByIds(scope, [messageId]);
  if (message) broadcastFrame(scope, [message.threadId], { type: 'message', message });
}

async function deliverPositions(scope: DeliveryScope, userIds: string[] | null): Promise<void> {
  if (scope.registry.listRecipients(scope.company.id).length === 0) return;
  broadcastFrame(scope, [], { type: 'positions', positions: await listPositions(scope, userIds) });
}

async function applyUserChange(scope: DeliveryScope, userId: string): Promise<void> {
  const [user] = await listUsersByIds(scope, [userId]);
  if (!user) return;
  scope.registry.accessChangeCount += 1;
  for (const subscriber of scope.registry.listUserSubscribers(userId)) {
    if (user.active) scope.registry.addSubscriber({ ...subscriber, role: user.role });
    else subscriber.connection.closeWithError(new ApiError('user_deactivated', 'User was deactivated'));
  }
  broadcastFrame(scope, [userId], { type: 'user_changed', user });
}

async function applyCompanyChange({ database, company, registry }: DeliveryScope): Promise<void> {
  const storedCompany = await findCompanyById(database, company.id);
  if (storedCompany?.subscriptionActive) return;
  registry.accessChangeCount += 1;
  const error = new ApiError('subscription_inactive', 'Subscription has lapsed');
  for (const { connection } of registry.listCompanySubscribers(company.id)) connection.closeWithError(error);
}

function applySessionEnd({ company, registry }: DeliveryScope, endedSessionId: string): void {
  registry.accessChangeCount += 1;
  const error = new ApiError('session_invalid', 'Session has ended');
  for (const { connection, sessionId } of registry.listCompanySubscribers(company.id)) {
    if (sessionId === endedSessionId) connection.closeWithError(error);
  }
}

export async function deliverEvent(
  registry: SubscriberRegistry,
  event: ServerEvent,
  database: Database,
): Promise<void> {
  const scope = { registry, database, company: { id: event.companyId } };
  switch (event.type) {
    case 'tasks_changed':
      broadcastFrame(scope, event.employeeIds, { type: 'task_changed', taskIds: event.taskIds });
      return;
    case 'thread_read':
      broadcastFrame(scope, [event.receipt.threadId], { type: 'read', ...event.receipt });
      return;
    case 'session_ended':
      applySessionEnd(scope, event.sessionId);
      return;
    case 'message_sent':
      return deliverMessage(scope, event.messageId);
    case 'positions_changed':
      return deliverPositions(scope, event.userIds);
    case 'user_changed':
      return applyUserChange(scope, event.userId);
    case 'company_changed':
      return applyCompanyChange(scope);
  }
}
