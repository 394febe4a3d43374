import { createRequiredContext } from '../services/createRequiredContext';
import type { AppStorage } from './appStorage';

export const [StorageContext, useStorage] = createRequiredContext<AppStorage>('StorageContext');
