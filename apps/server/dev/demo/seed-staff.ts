import type { Insertable } from 'kysely';
import type { Database } from '../../src/database/database.ts';
import type { Staff } from '../../src/database/generated-types.ts';
import { PasswordHasher } from '../../src/features/auth/password-hasher.ts';
import { DEMO_PASSWORD, type DemoAccountName, getDemoEmail } from './accounts.ts';

type Profile = Omit<Insertable<Staff>, 'email' | 'phone'>;

const ACCOUNT_PROFILES: Record<DemoAccountName, Profile> = {
  agent: { fullName: 'Anna Petrova', department: 'Sales', position: 'Agent' },
  colleague: { fullName: 'Olga Sokolova', department: 'Sales', position: 'Senior agent' },
  'new-agent': { fullName: 'Denis Morozov', department: 'Sales', position: 'Trainee agent' },
  drafter: {
    fullName: 'Nikita Andreev',
    department: 'Floor plans',
    position: 'Drafter',
    role: 'staff',
    officeRole: 'drafter',
  },
  broker: {
    fullName: 'Irina Alekseeva',
    department: 'Mortgage',
    position: 'Broker',
    role: 'staff',
    officeRole: 'broker',
  },
  lawyer: {
    fullName: 'Vera Baranova',
    department: 'Legal',
    position: 'Lawyer',
    role: 'staff',
    officeRole: 'lawyer',
  },
  manager: {
    fullName: 'Tatiana Bykova',
    department: 'Sales',
    position: 'Manager',
    role: 'staff',
    officeRole: 'manager',
  },
};

const OTHER_AGENTS_BY_DEPARTMENT = {
  Sales: [
    'Sergei Abramov',
    'Ksenia Denisova',
    'Pavel Gromov',
    'Marina Ilyina',
    'Roman Kiselev',
    'Yulia Titova',
  ],
  Rentals: ['Oleg Bystrov', 'Alina Frolova', 'Timur Karimov', 'Polina Nikitina'],
  'New-builds': ['Mikhail Borisov', 'Ekaterina Egorova', 'Artyom Lazarev', 'Sofia Romanova'],
  Commercial: ['Viktor Demidov', 'Natalia Markova', 'Andrei Zaitsev'],
};

function createPhone(staffIndex: number): string {
  return `+7916555${String(1010 + staffIndex * 137)}`;
}

/** Inserts the demo accounts and their colleagues, and returns the ids of the accounts. */
export async function seedStaff(database: Database): Promise<Record<DemoAccountName, string>> {
  const hash = await new PasswordHasher().hashPassword(DEMO_PASSWORD);
  let staffCount = 0;

  async function insertStaff(profile: Profile, email: string): Promise<string> {
    staffCount += 1;
    const row = { ...profile, email, phone: createPhone(staffCount) };
    return (await database.insertInto('staff').values(row).returning('id').executeTakeFirstOrThrow()).id;
  }

  async function insertAccount(name: DemoAccountName): Promise<string> {
    const staffId = await insertStaff(ACCOUNT_PROFILES[name], getDemoEmail(name));
    await database.insertInto('passwords').values({ staffId, hash }).execute();
    return staffId;
  }

  for (const [department, fullNames] of Object.entries(OTHER_AGENTS_BY_DEPARTMENT)) {
    for (const [index, fullName] of fullNames.entries()) {
      const email = `${fullName.toLowerCase().replace(' ', '.')}@example.com`;
      await insertStaff({ fullName, department, position: index === 0 ? 'Senior agent' : 'Agent' }, email);
    }
  }
  return {
    agent: await insertAccount('agent'),
    colleague: await insertAccount('colleague'),
    'new-agent': await insertAccount('new-agent'),
    drafter: await insertAccount('drafter'),
    broker: await insertAccount('broker'),
    lawyer: await insertAccount('lawyer'),
    manager: await insertAccount('manager'),
  };
}
