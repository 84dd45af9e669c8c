import { queryClient } from '@countdown/mobile/src/api/queryClient';
import { followConnection } from '@countdown/mobile/src/api/reconnect';
import Viewer from '@countdown/mobile/src/share/Viewer';
import { runClock } from '@countdown/mobile/src/stores/clock';
import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { SafeAreaProvider } from 'react-native-safe-area-context';

const [, , token = ''] = location.pathname.split('/');

runClock();
followConnection();

createRoot(document.getElementById('root')!).render(
  <SafeAreaProvider>
    <QueryClientProvider client={queryClient}>
      <Viewer token={token} />
    </QueryClientProvider>
  </SafeAreaProvider>,
);
