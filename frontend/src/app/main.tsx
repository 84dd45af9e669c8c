import App from '@countdown/mobile/App';
import { createRoot } from 'react-dom/client';

createRoot(document.getElementById('root')!).render(<App />);
