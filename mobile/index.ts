import { registerServiceWorker } from '@/lib/service-worker';
import { startApp } from '@/lib/start-app';
import { createHttpBackend } from '@/services/backend/http-backend';
import { getServerUrl } from '@/services/backend/server-url';
import { createServices } from '@/services/services';
import { ctx } from 'expo-router/_ctx';
import './signed-out-screens';

void registerServiceWorker();
startApp(ctx, createServices(createHttpBackend(getServerUrl())));
