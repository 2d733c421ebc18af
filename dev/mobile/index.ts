import { startApp } from '@/lib/start-app';
import { createHttpBackend } from '@/services/backend/http-backend';
import { createServices } from '@/services/services';
import { getDevServerUrl } from './dev-server-url';

const routes = require.context('../../mobile/app', true, /\.tsx$/);

startApp(routes, createServices(createHttpBackend(getDevServerUrl())));
