import { accounts, staff, users } from '../../db/schema';

export const STAFF_MEMBER_COLUMNS = {
  id: staff.userId,
  fullName: staff.fullName,
  email: users.email,
  role: staff.role,
};

export const COMPANY_COLUMNS = {
  id: accounts.id,
  name: accounts.name,
  isDefault: accounts.isDefault,
  status: accounts.status,
  joinCode: accounts.joinCode,
};
