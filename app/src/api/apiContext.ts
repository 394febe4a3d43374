import { createRequiredContext } from '../services/createRequiredContext';
import type { Api } from './createApi';

export const [ApiContext, useApi] = createRequiredContext<Api>('ApiContext');
