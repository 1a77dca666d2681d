import { insertUser } from '@placard/api/db/repositories/user.repository';
import type { Context } from '@placard/api/services/context';
import { hashPassword } from '@placard/api/services/members/password.service';

export const TEST_LOGIN = { email: 'diner@placard.example', password: 'window-card' };

export async function ensureTestLogin(context: Context) {
  const passwordHash = await hashPassword(context, 'dev', TEST_LOGIN.password);
  await insertUser(context.db, { email: TEST_LOGIN.email, passwordHash });
}
