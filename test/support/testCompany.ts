import { randomUUID } from 'node:crypto';

import type { CollectionName, Company, RecordOf, Role, User } from '@eixo/domain';

import { adminFirestore } from '../../dev/admin';
import { type BuildableCollection, buildRecord } from '../../dev/seed/recordBuilders';
import { createLogin, writeRecords } from '../../dev/seed/writeRecords';

export { buildInvoiceKey, buildStop, getRelativeDate } from '../../dev/seed/recordBuilders';

export const TEST_PASSWORD = 'test-password';

/** A company of its own for one test, so that tests can share the emulators. */
export class TestCompany {
  private constructor(
    readonly id: string,
    readonly manager: User,
  ) {}

  static async create(overrides: Partial<Company> = {}): Promise<TestCompany> {
    const id = randomUUID();
    const manager = buildRecord('users', id);
    await createLogin(manager, TEST_PASSWORD);
    await writeRecords({
      users: [manager],
      companies: [buildRecord('companies', id, { id, ...overrides })],
      companyRates: [buildRecord('companyRates', id, { id })],
    });
    return new TestCompany(id, manager);
  }

  async addUser(role: Role, overrides: Partial<User> = {}): Promise<User> {
    const user = await this.add('users', { role, ...overrides });
    await createLogin(user, TEST_PASSWORD);
    return user;
  }

  /** Stores a valid record, bypassing the rules. */
  async add<C extends BuildableCollection>(
    collection: C,
    overrides: Partial<RecordOf<C>> = {},
  ): Promise<RecordOf<C>> {
    const record = buildRecord(collection, this.id, overrides);
    await writeRecords({ [collection]: [record] });
    return record;
  }

  async read<C extends CollectionName>(collection: C, id: string): Promise<RecordOf<C>> {
    return (await adminFirestore.collection(collection).doc(id).get()).data() as RecordOf<C>;
  }

  async list<C extends CollectionName>(collection: C): Promise<RecordOf<C>[]> {
    const { docs } = await adminFirestore.collection(collection).where('companyId', '==', this.id).get();
    return docs.map((snapshot) => snapshot.data() as RecordOf<C>);
  }
}
