import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './src/api/queryClient';
import BackgroundWork from './src/BackgroundWork';
import CrashBoundary from './src/components/CrashBoundary';
import Navigation from './src/navigation/Navigation';

export default function App(): ReactNode {
  return (
    <SafeAreaProvider>
      <StatusBar barStyle="light-content" />
      <QueryClientProvider client={queryClient}>
        <CrashBoundary>
          <BackgroundWork />
          <Navigation />
        </CrashBoundary>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
