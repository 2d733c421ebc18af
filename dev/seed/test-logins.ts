export interface TestLogin {
  label: string;
  email: string;
  password: string;
}

const TEST_PASSWORD = 'specimen-berth-42';

export const SEAFARER_LOGIN: TestLogin = {
  label: 'Seafarer with a full career',
  email: 'marina.specimen@example.com',
  password: TEST_PASSWORD,
};

export const VISITOR_LOGIN: TestLogin = {
  label: 'Newly registered visitor',
  email: 'noel.newcomer@example.com',
  password: TEST_PASSWORD,
};

export const TEST_LOGINS: TestLogin[] = [SEAFARER_LOGIN, VISITOR_LOGIN];
