import { createRoot } from 'react-dom/client';
import { App } from '../src/app/App';
import type { AppServices } from '../src/services/AppServices';
import { previewDatabase } from './previewDatabase';
import { showShareDialog } from './showShareDialog';

const services: AppServices = {
  ...previewDatabase,
  shareText: showShareDialog,
  generateRandomNumber: Math.random,
  getCurrentTime: () => new Date(),
};

createRoot(document.getElementById('root') as HTMLElement).render(<App services={services} />);
