import { API_URL } from '@env';

export const serverAddress: string = API_URL || 'http://localhost:3001';
