import { createAccountApi, type AccountApi } from '../account-api';
import type { HttpClient } from '../http-client';
import { createCrewApi, type CrewApi } from './crew-api';
import { createInboxApi, type InboxApi } from './inbox-api';
import { createRecruitmentApi, type RecruitmentApi } from './recruitment-api';
import { createSearchApi, type SearchApi } from './search-api';
import { createStaffApi, type StaffApi } from './staff-api';
import { createVacanciesApi, type VacanciesApi } from './vacancies-api';

export type CompanyApi = StaffApi &
  CrewApi &
  VacanciesApi &
  InboxApi &
  AccountApi &
  SearchApi &
  RecruitmentApi;

/** Staff authenticate with a cookie, so the client's connection has no token. */
export function createCompanyApi(httpClient: HttpClient): CompanyApi {
  return {
    ...createStaffApi(httpClient),
    ...createCrewApi(httpClient),
    ...createVacanciesApi(httpClient),
    ...createInboxApi(httpClient),
    ...createSearchApi(httpClient),
    ...createRecruitmentApi(httpClient),
    ...createAccountApi(httpClient, '/company'),
  };
}
