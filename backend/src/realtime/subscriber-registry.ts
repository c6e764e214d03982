import type { Role } from '@waypost/domain/user';
import type { Connection } from './connection';

/** An authenticated connection. */
interface Subscriber {
  connection: Connection;
  companyId: string;
  userId: string;
  sessionId: string;
  role: Role;
}

class SubscriberIndex {
  private readonly subscribersByKey = new Map<string, Set<Subscriber>>();

  add(key: string, subscriber: Subscriber): void {
    const subscribers = this.subscribersByKey.get(key) ?? new Set();
    this.subscribersByKey.set(key, subscribers.add(subscriber));
  }

  delete(key: string, subscriber: Subscriber): void {
    const subscribers = this.subscribersByKey.get(key);
    subscribers?.delete(subscriber);
    if (subscribers?.size === 0) this.subscribersByKey.delete(key);
  }

  get(key: string): Subscriber[] {
    return [...(this.subscribersByKey.get(key) ?? [])];
  }
}

/** The subscribers of this process, indexed so that an event costs only as much as it has recipients. */
export class SubscriberRegistry {
  /** Counts the events that can end access. Authentication uses it to detect one that it raced with. */
  accessChangeCount = 0;

  private readonly subscribersByConnection = new Map<Connection, Subscriber>();
  private readonly subscribersByCompanyId = new SubscriberIndex();
  private readonly subscribersByUserId = new SubscriberIndex();
  private readonly dispatchersByCompanyId = new SubscriberIndex();

  /** Replaces the previous subscriber of the same connection. */
  addSubscriber(subscriber: Subscriber): void {
    this.removeConnection(subscriber.connection);
    this.subscribersByConnection.set(subscriber.connection, subscriber);
    this.subscribersByCompanyId.add(subscriber.companyId, subscriber);
    this.subscribersByUserId.add(subscriber.userId, subscriber);
    if (subscriber.role === 'dispatcher') this.dispatchersByCompanyId.add(subscriber.companyId, subscriber);
  }

  removeConnection(connection: Connection): void {
    const subscriber = this.subscribersByConnection.get(connection);
    if (!subscriber) return;
    this.subscribersByConnection.delete(connection);
    this.subscribersByCompanyId.delete(subscriber.companyId, subscriber);
    this.subscribersByUserId.delete(subscriber.userId, subscriber);
    this.dispatchersByCompanyId.delete(subscriber.companyId, subscriber);
  }

  listCompanySubscribers(companyId: string): Subscriber[] {
    return this.subscribersByCompanyId.get(companyId);
  }

  listUserSubscribers(userId: string): Subscriber[] {
    return this.subscribersByUserId.get(userId);
  }

  /** The company's dispatchers and the users of `userIds`, each subscriber once. */
  listRecipients(companyId: string, userIds: string[] = []): Subscriber[] {
    const userSubscribers = userIds.flatMap((userId) => this.listUserSubscribers(userId));
    return [...new Set([...this.dispatchersByCompanyId.get(companyId), ...userSubscribers])];
  }
}
