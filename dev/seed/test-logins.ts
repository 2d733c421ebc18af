export interface TestLogin {
  label: string;
  email: string;
  password: string;
}

export const TEST_PASSWORD = 'specimen-berth-42';

export const SEAFARER_LOGIN: TestLogin = {
  label: 'Seafarer with a full career',
  email: 'marina.specimen@example.com',
  password: TEST_PASSWORD,
};

export const CHIEF_ENGINEER_LOGIN: TestLogin = {
  label: 'Chief engineer ready for a bulk carrier',
  email: 'chief.engineer@example.com',
  password: TEST_PASSWORD,
};

export const VISITOR_LOGIN: TestLogin = {
  label: 'Newly registered visitor',
  email: 'noel.newcomer@example.com',
  password: TEST_PASSWORD,
};

export const ADMIN_LOGIN: TestLogin = {
  label: 'Company admin (portal)',
  email: 'crewing@example.com',
  password: TEST_PASSWORD,
};

export const RECRUITER_LOGIN: TestLogin = {
  label: 'Company recruiter (portal)',
  email: 'recruiter@example.com',
  password: TEST_PASSWORD,
};

export const TEST_LOGINS: TestLogin[] = [
  SEAFARER_LOGIN,
  CHIEF_ENGINEER_LOGIN,
  VISITOR_LOGIN,
  ADMIN_LOGIN,
  RECRUITER_LOGIN,
];
