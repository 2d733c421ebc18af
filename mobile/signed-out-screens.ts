// On the web each route is a separate download. Importing these puts them in the entry bundle, which saves
// several round trips before the login screen.
import '@/components/auth/AuthPage';
import '@/components/auth/LoginForm';
import '@/components/navigation/AppShell';
import '@/components/navigation/ScreenFailure';
