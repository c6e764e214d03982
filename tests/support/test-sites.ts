import { randomUUID } from 'node:crypto';
import { requireSuccess } from './api-client';
import { TEST_SITE } from './test-tasks';

export function postSite(user, fields = {}) {
  return user.api.post('/sites', {
    clientId: randomUUID(),
    clientName: 'Café Müller',
    clientPhone: '(202) 555-0142',
    address: '12 Harbor Lane, Dock 4',
    ...TEST_SITE,
    checkInRadiusM: 300,
    accessNotes: 'Gate code 4417',
    ...fields,
  });
}

export async function createTestSite(user, fields = {}) {
  return (await requireSuccess(postSite(user, fields))).site;
}
