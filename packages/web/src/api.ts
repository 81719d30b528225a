import { createApiClient } from '@homestand/shared/api/client';

export const api = createApiClient({ baseUrl: location.origin });
