import '@/global.css';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { connectQueriesToDevice } from '@/lib/api/query-client';
import { ServicesContext, type Services } from '@/lib/services/services';

const routeContext = require.context('../../app', true, /\.tsx$/);

export function registerApp(services: Services) {
  void SplashScreen.preventAutoHideAsync();
  connectQueriesToDevice();
  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    );
  });
}
